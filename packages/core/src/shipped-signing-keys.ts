/**
 * The public keys with which the invoice portals sign, newest first, from the certificates that they
 * publish. An expired key stays, since what it signed is still good. `n` is the RSA modulus.
 */
export const SHIPPED_SIGNING_KEYS = [
  {
    name: 'NIC 2',
    kid: '644956C46E4E947AAD72FD15DFDB01EB9A96A66B',
    from: '2025-05-01',
    to: '2027-05-01',
    e: 'AQAB',
    n: '1OpKHH7Yf7ZAeKjrkBzrljyZH1ABKN8pKB7xEHXO4eURq11iKzH3LI-GTpng67OHWV79uHIMkZD0w_EozalEuoefnk2QeVFeHwjdnM2N8NH23C5BKophu0mmVV0b8eEW9kMxM24nsH_AWmn-WpayyzjdV6_F-4nDxVxL65Fuj5p6-YZNNFHnkYR-1sozwSNIFdIBNUsbVa9OSUdcHuzU7sY-sVrquvMDscEUGAhubA9Gqh8JzKv_8SnrpeMGNgBMuYmERmdXp6VYe_9JO1HSpQc5Q5890xDdgut17HPeuUBms-YhX4Rx6Uz72izgI-G8Wggt-1AaAKI5fmD12US9QQ',
  },
  {
    name: 'NIC 1',
    kid: 'CD01AC2B6E720CF0B9E048F1CCBC7509C766AF78',
    from: '2025-05-01',
    to: '2027-05-01',
    e: 'AQAB',
    n: 'xc6BDsenREloKuhCeV4U7ZN_sEMEeWh6UlycjUAxpxvzbIfRJ7JEPnwTguXOKutUpGfXlgZFRWfeerAAbLL2gtroOgIQAl2U4M1TXtODSrXoA8I-bX_ZxYBW4O7ybbNGuLsUdPKH2k5cagiGcZLuXvwvUYa15dvevaj9azT6fEiTeWGraoudrg-mYaaqWshRGqFeNtoCJPmoha-GpJoVD-3V660-Gz_V4OH-Wmgx9zujRMsP-HBTCGFt7CtMpgatag3KN_NSKqEj0oKz7uJZFG6yqm-wYHWNgzHukYcy0e9ps2j4iUcwk8AGGj5Pi6LW_Bz2I-pygZ-_HddXeQjHrQ',
  },
  {
    name: 'NIC 2',
    kid: 'DEB2031A279F203BBDDF3538E77D4122ACB4D07D',
    from: '2024-06-20',
    to: '2026-06-20',
    e: 'AQAB',
    n: 'n9HFkxyt9PoKrFlI_OBFlplfBouxX3hsjRmaNrtKXY19oL0kgZVMOfTDauJ-Ial60N6jiLzc3aD_WAKtOMrLFu_RLLcjbH4rGP6Fg3kU21dh0__IhJmX45_2hEetHAJYkvgUyALwBiTYoOXDu5sbMWvWqDsd6jva_RyXjKLTOp1XyjIa9LSQNfb_rh37uLVxIazE88q_RbW3pB-clAsuBookE-k57iEj2yQ72fLMxzEU7zhXMOKDZFAgMUBRsjQ1IesElmC7zPuYadJTrxMcJHC_ZjtHCo9tGDkDx1E2qkMjLCBPrTUA0uiovjI0JCIKY_54JlF0o9KbzK6wrxXHVQ',
  },
  {
    name: 'IRIS',
    kid: 'E4ED5B77A8E0FEFEF5FB0E0E64344138CCC3E1E8',
    from: '2024-06-20',
    to: '2026-06-20',
    e: 'AQAB',
    n: 'pCtThpeq5yaDrj9dXiM1Zj6z-HYHfG2HqwDYFZSuQ-s3ZjWVPUdJxZxefp9ovxPZt1gbSoCnlgRpHiuUNyRYJrTZWUtO-UsX0EWb7HohkAY8cIRDTfB2AbDwohCIDfgdtncNfCNcB3PnzGy5iQpE7l1fa8lEVhJRAtso2MdWCYFgJvTxO_5iaF5BMoT-LLsqgW8-LZrAq5F3LtrNA6fowvN-NstPHSyNU6MHSP0-80SFA6TE73t6nSmPOqb1MU6Lv8nlaWNWbgbqDl0QROQCGC-tybWNXPotTG42eHdcR1u4ExdQBuIAoNU0aOSnrBUX9gOWrD1d9nMAYcr3EPlA4Q',
  },
  {
    name: 'NIC 1',
    kid: '4DE1544AE695BDC84EC7BC12F2F57F813F44E301',
    from: '2024-06-03',
    to: '2026-06-03',
    e: 'AQAB',
    n: '6SyVxBs9q-Ikl-ecYgi7pLmqDtdG_o70eYC_yEIuHUnqipNabilOGpDVmd2vfpAYq-fQp1EK3MEFp43uv_nzzQNN-nsp40XRQT155pAnjSglfdkLuIooLlP4ip9pPDnAMhHDGvsoDMDPpgY_XQyhNtuVxZ-P55-LsKE6vVCCggAT7lCwvMHoyuKlPLIKt3FZqo0JvnuMf6udXFDU_pOFjLTkUvkMzmhUK5v3oTfFKi3ztfYaldroI6fbgpBvuMbAtaBMKidqsAxKVfDiisw2-Q-RvBjSb8DEDss85yLzjfshZlzAPCoVZ7kKPq3ad5Jd0c8Z_qK_A6B9qtW78urbYQ',
  },
  {
    name: 'NIC 2',
    kid: '6C9E76A15241484CBBFC0CB81A5F3F0E5D489918',
    from: '2022-09-09',
    to: '2024-09-09',
    e: 'AQAB',
    n: 'qb8chQFJqFCbtNCF0uofH6r0M3H30YL4CeV7giZ3KU_VmAzywuSOSk7ZsLMf_JrNv-nHTj1Z575OUbiFWosje7-PTB_C4hBF3IqFa_n3R_8HG9ff6v9ulxrNT3R5OjOEGuHzTsYw-XHEYJzBd9XAqeU958dgs0r_JHJV-NFF80x9U236c7v-EtlMNOk9rErKZKjUqWp97KQgIp6nQDEeQa0mMQ8XVMWcT6v4NzUnEZmaJRv9NJ0YYbAFOn2EOrBSLkA7Y2N0b3DqLNsTz57c6YW9Tm1ng9AMi55RBbDYc_FAy1XTb45b9G7yF_MFBSdCGUIaxGuRVM34l-xMkg_0DQ',
  },
  {
    name: 'NIC 1',
    kid: 'B8D63ECB58EA5E6F4AAC3D524543B2246669B0F8',
    from: '2022-09-09',
    to: '2024-09-09',
    e: 'AQAB',
    n: '35ECb3t4DSCq3Wo4LONh3_jF-1k_S0MEareXFww-mm4AgymHheAWqhIGFQV6fbw2t_ZnG4TULXgYwBUCUffj-bqYAsvo2QyF9hbieGY2SDSieToUmyh8gtJZn0MG04d0NgFjunmnM_7ROkEAOXFvNDizO1NiKiOPbuLIOCrDvQdu48HNUR8Yg0pcMaOnBGVwasv4UIfMZXbBzjwngbwzK8M9jhp4y6xqsmF-wmFZhVpRhIa6nRDkedgroU5IlR_ntqDAhzk_p7zu2btAzA47HltfsGratEqFIBsj_ug-YFZh-8QOzbp2fizOo6DUdbYyJL7lxtEOdOI7ibKccnvlnQ',
  },
]
