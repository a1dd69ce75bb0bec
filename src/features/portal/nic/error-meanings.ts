import { label } from '@textile/core/phrase'

type Meaning = [codes: string, field: string | null, sentence: string]

/**
 * The invoice portal's codes have four digits. The e-way portal's have three, and come without words.
 * In a field, `#` is a line's place; `from` and `to` are the two firms, `start` and `end` the two addresses.
 */
export const MEANINGS: Meaning[] = [
  [
    '1008 1017 1019 108 101 102',
    'credentials.password',
    label('The portal does not accept this API user name and password. ({{said}})'),
  ],
  [
    '1015 111',
    'credentials.username',
    label("This API user does not belong to the company's GSTIN. ({{said}})"),
  ],
  [
    '1010 110 103 104 237',
    null,
    label(
      "The portal does not accept this server's client id. Tell whoever runs the server. ({{said}})",
    ),
  ],
  [
    '2176 282 283 216',
    'lines.#.hsn',
    label('The portal does not accept this HSN code. Mend it on the item. ({{said}})'),
  ],
  [
    '2177 217',
    'lines.#.unit',
    label('The portal does not accept the unit of this item. ({{said}})'),
  ],
  [
    '2240 218 219 235 236 251 252 253 254',
    'lines.#.gstRate',
    label('The portal does not accept this GST rate. ({{said}})'),
  ],
  [
    '2192 2193 2194 2227 2234 2235 2182 2183 2184 2185 2189 620 234 627 628 629 630 631 640',
    'lines.#.rate',
    label("The portal's arithmetic differs from the bill's. ({{said}})"),
  ],
  [
    '2243 2172 2174 378 623 624',
    'placeOfSupply',
    label('The place of supply does not fit the tax on this bill. ({{said}})'),
  ],
  [
    '3028 3029 2211 2212 2265',
    'party.gstin',
    label(
      "The portal does not accept the party's GSTIN. Check that it is right and active. ({{said}})",
    ),
  ],
  [
    '2258 359 360 358 2337',
    'company.gstin',
    label("The company's GSTIN does not fit this document. ({{said}})"),
  ],
  [
    '3039 3038 2244',
    'party.pin',
    label('A PIN code does not fit its state. Mend the address. ({{said}})'),
  ],
  [
    '437 210 211 371',
    'start.pin',
    label("The sender's PIN code does not fit its state. Mend the address. ({{said}})"),
  ],
  [
    '2305',
    'date',
    label('The portal takes no document over 30 days old from this company. ({{said}})'),
  ],
  [
    '2163 820 207 819',
    'date',
    label('The portal does not accept the date of this document. ({{said}})'),
  ],
  ['2173', 'lines', label('The portal takes at most 1,000 lines. ({{said}})')],
  [
    '4011 4014 225 226 303 304',
    'vehicleNo',
    label('The portal does not accept this vehicle number. ({{said}})'),
  ],
  [
    '4013 4029 4030 702 221 709 721',
    'distanceKm',
    label(
      "The distance must be within 10% of the portal's own figure for these PIN codes. ({{said}})",
    ),
  ],
  [
    '4019 619',
    'transporterId',
    label("Without a vehicle the portal needs the transporter's ID. ({{said}})"),
  ],
  [
    '4010 205 201 202 203 204 377 611 612 614 724',
    null,
    label('The portal makes no e-way bill for this kind of document. ({{said}})'),
  ],
  [
    '720',
    null,
    label('Generate the e-invoice first: this e-way bill is made from its IRN. ({{said}})'),
  ],
  [
    '715 716 717 718 719',
    null,
    label(
      'E-way bills are blocked for a GSTIN on this document until its returns are filed. ({{said}})',
    ),
  ],
  [
    '2270 315 728',
    null,
    label('More than 24 hours have passed, so the portal will not cancel it. ({{said}})'),
  ],
  [
    '2230',
    null,
    label(
      'An e-way bill for this IRN is still active on the portal. Cancel that first. ({{said}})',
    ),
  ],
  [
    '316',
    null,
    label('An officer has checked this e-way bill, so it cannot be cancelled. ({{said}})'),
  ],
  ['311 281', null, label('This e-way bill has expired. ({{said}})')],
  ['343 379 380', null, label('This e-way bill is cancelled on the portal. ({{said}})')],
  [
    '382 821',
    null,
    label(
      'An e-way bill can be extended only within 8 hours of its end, for 360 days in all. ({{said}})',
    ),
  ],
  [
    '2278',
    null,
    label(
      'The IRN of this number was cancelled, and a number is never used again. Cancel this bill and make a new one. ({{said}})',
    ),
  ],
  [
    '2295',
    null,
    label(
      'This document is registered on another invoice portal. Take its signed QR from there. ({{said}})',
    ),
  ],
  [
    '2283',
    null,
    label(
      'The portal no longer gives this IRN over its API. Take its signed QR from the website. ({{said}})',
    ),
  ],
  [
    '436 214 215 372',
    'end.pin',
    label("The receiver's PIN code does not fit its state. Mend the address. ({{said}})"),
  ],
  ['208', 'from.gstin', label("The portal does not accept the sender's GSTIN. ({{said}})")],
  [
    '212 722',
    'to.gstin',
    label(
      "The receiver's GSTIN is wrong, or was cancelled before this document's date. ({{said}})",
    ),
  ],
  [
    '209 229 230',
    'start.address',
    label("The portal needs the sender's name, address and city. ({{said}})"),
  ],
  [
    '213 231 232',
    'end.address',
    label("The portal needs the receiver's name, address and city. ({{said}})"),
  ],
  ['206', 'number', label("The portal does not accept this document's number. ({{said}})")],
  ['233 398', 'lines', label('The portal found no goods on this document. ({{said}})')],
  [
    '255 256 632 633',
    'lines',
    label('The portal does not accept the cess on these goods. ({{said}})'),
  ],
  [
    '220 302 361 621 622 634 638 726',
    'mode',
    label("The mode of transport does not fit the vehicle or the carrier's receipt. ({{said}})"),
  ],
  [
    '223 394 727 823',
    'lrNo',
    label("The portal does not accept the number of the carrier's receipt. ({{said}})"),
  ],
  [
    '224 362 385 729',
    'lrDate',
    label("The carrier's receipt needs a date, no earlier than the document's. ({{said}})"),
  ],
  [
    '222 328 336 370 655',
    'transporterId',
    label("The portal does not accept this transporter's GSTIN or ID. ({{said}})"),
  ],
  [
    '607 608 609 610 615 616 617 618 643 644',
    'shipTo',
    label(
      'The place of dispatch or delivery does not fit the firms on this bill. Check its ship-to address. ({{said}})',
    ),
  ],
  [
    '373 374 375 376 450 451 641 642',
    'party.stateCode',
    label(
      "For an export, an import or an SEZ, the party's state or GSTIN is not as the portal needs it. ({{said}})",
    ),
  ],
  [
    '703 704 714',
    null,
    label(
      'The sender is a composition dealer, who can neither charge tax nor supply to another state. ({{said}})',
    ),
  ],
  ['363', null, label('This state takes no e-way bill for goods that move within it. ({{said}})')],
  [
    '654',
    'company.gstin',
    label(
      'This GSTIN has a common enrolment number, and cannot make e-way bills itself. ({{said}})',
    ),
  ],
  ['604', null, label('The portal has an e-way bill for this document already. ({{said}})')],
  ['301 344 395', 'ewbNo', label('The portal knows no e-way bill of this number. ({{said}})')],
  ['312', null, label('This e-way bill is cancelled, or another firm made it. ({{said}})')],
  [
    '325 357 418',
    null,
    label(
      'The portal did not find this e-way bill. Check its number, or try again later. ({{said}})',
    ),
  ],
  [
    '305 321 706 707 708',
    'place',
    label('The portal needs the place where the goods are now. ({{said}})'),
  ],
  ['306 320 351', 'stateCode', label('The portal does not accept this state. ({{said}})')],
  ['421 710', 'pin', label('This PIN code does not fit the state. ({{said}})')],
  ['307 308 386 659', 'reason', label('The portal does not accept this reason. ({{said}})')],
  [
    '389 390',
    'remainingKm',
    label("Give the distance left, no more than the e-way bill's whole distance. ({{said}})"),
  ],
  ['381', null, label('This e-way bill has no vehicle yet. Add one first. ({{said}})')],
  [
    '705 711 712 713',
    null,
    label(
      "The app extends an e-way bill only for goods on the move. Use the portal's website. ({{said}})",
    ),
  ],
  [
    '278 338 339 369 384 435 635 636 637 700',
    null,
    label('This e-way bill is with a transporter now. Ask them to change it. ({{said}})'),
  ],
  [
    '117 444 445 446 447 448 449',
    null,
    label(
      "This must be done on the government's other e-way bill portal, where the bill was made. ({{said}})",
    ),
  ],
  ['280', null, label('The portal says that this GSTIN or e-way bill is not active. ({{said}})')],
  [
    '105 106 107 109 238',
    null,
    label('The portal did not accept the session. Try again. ({{said}})'),
  ],
  [
    '118 658 813',
    null,
    label('The portal has had too many requests. Wait five minutes, and try again. ({{said}})'),
  ],
  [
    '240 309 313 317 368 383',
    null,
    label('The portal failed on its own side. Try again later, or call its helpdesk. ({{said}})'),
  ],
  [
    '326 327 329 330 331 334 337 393 419 420 422 423 424',
    null,
    label(
      'The portal could not look this up in its registers. Check the GSTINs and HSN codes, or try again later. ({{said}})',
    ),
  ],
  [
    '100 112 113 114 227 228 239 601',
    null,
    label('The portal could not read this request. Tell whoever runs the server. ({{said}})'),
  ],
  [
    '322 350 387 388 391 392 452 648 649 650 818',
    null,
    label("This concerns a consolidated e-way bill. Use the portal's website. ({{said}})"),
  ],
  [
    '397 399 400 401 402 403 405 406 407 408 409 410 411 412 413 645 646 817',
    null,
    label("This e-way bill is spread over several vehicles. Use the portal's website. ({{said}})"),
  ],
  [
    '341 342 345 346 347 348',
    null,
    label('The portal will not let this e-way bill be rejected. ({{said}})'),
  ],
  [
    '801 802 803 804 805 806 807 808 809 810 811 812 814 815 816',
    null,
    label("An e-way bill for gold has rules of its own. Use the portal's website. ({{said}})"),
  ],
  [
    '366 416 651 652 657 670 671',
    null,
    label('The portal gives no list for these dates. ({{said}})'),
  ],
  [
    '242 243 244 245 246 247 248 249 250 352 353 354 355 356 364 365 367 396 415 417 425 426 427 428 429 430 431 432 433 434 438 439 440 441 442 443 600 602 603 613 647 656 672 673 675 676 677 678 679 680 681 682 683 685 701',
    null,
    label(
      "This concerns an officer's inspection of the goods. Call the portal's helpdesk. ({{said}})",
    ),
  ],
]
