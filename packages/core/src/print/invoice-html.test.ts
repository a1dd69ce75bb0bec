import { describe, expect, it } from 'vitest'
import { PORTAL_FACTS, sampleCompany, sampleInvoice } from '../testing/sample-invoice'
import { amountInWords } from './blocks'
import { invoiceHtml } from './invoice-html'
import { page, paperOf } from './page'

const textOf = (document: string) =>
  document
    .slice(document.indexOf('<body>'))
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ')

const printed = (changes = {}, extras = {}) =>
  textOf(invoiceHtml(sampleInvoice(changes), sampleCompany(), extras))

describe('a tax invoice', () => {
  it('loses its QR and says that it is void once its IRN is cancelled', () => {
    const htmlOf = (irnCancelled) =>
      invoiceHtml(sampleInvoice({ stored: { ...PORTAL_FACTS, irnCancelled } }), sampleCompany())
    expect(htmlOf(false)).toContain('class="beside-qr"')
    expect(htmlOf(true)).not.toContain('class="beside-qr"')
    expect(textOf(htmlOf(true))).toContain('Its IRN is cancelled on the portal')
  })

  it('carries every particular of rule 46', () => {
    // 40 × 25 m at L98 is 980 m; × ₹50 less 2% is 48,020; with freight 48,500; IGST 5% is 2,425.
    const text = printed(
      {
        freight: '480',
        lines: [{ qty: '980', pieces: 40, cut: '25', fold: '98', discountPct: '2' }],
        shipTo: {
          name: 'Godown 7',
          address: 'Mankoli',
          city: 'Bhiwandi',
          pin: '421302',
          stateCode: '27',
        },
        stored: PORTAL_FACTS,
      },
      { brokerName: 'Kantilal', orderNumber: 'SO/26-27/31' },
    )
    for (const particular of [
      'Tapi Silk Mills 2041, Second Floor, Millennium Textile Market, Ring Road, Surat 395002',
      'GSTIN 24AAACT1234F1Z5',
      'UDYAM-GJ-22-0012345',
      'Tax invoice Original for recipient',
      'Invoice no. INV/26-27/148 Date 19 Jul 2026 Due date 18 Aug 2026 (30 days)',
      'Bill to श्री गणेश वस्त्रालय 14, Mangaldas Market, Kalbadevi Road, Mumbai 400002 GSTIN 27AABCS5678K1Z2',
      'Ship to Godown 7 Mankoli, Bhiwandi 421302',
      'Order no. SO/26-27/31 Place of supply Maharashtra (27) Reverse charge No',
      'Broker Kantilal',
      '1 Rayon print 14 kg 551614 40 25 L98 980 m 50.00 2% 5% 48,020.00',
      'Freight + 480.00 Taxable value 48,500.00 IGST @ 5% 2,425.00 Total ₹50,925.00',
      '551614 48,500.00 5% 2,425.00',
      'Fifty Thousand Nine Hundred Twenty Five Rupees Only',
      `IRN ${PORTAL_FACTS.irn}`,
      'Ack. date 19 Jul 2026, 11:40 E-way bill no. 681012345678',
      'IFSC SAMP0000123',
      'Subject to Surat jurisdiction',
      'For Tapi Silk Mills Authorised signatory',
    ]) {
      expect(text).toContain(particular)
    }
    expect(text).not.toMatch(/not valid|Draft|CGST|Packing list/)
  })

  it('splits the tax within a state, and calls it UTGST in a union territory', () => {
    expect(printed({ party: { stateCode: '24' } })).toContain(
      'CGST @ 2.5% 125.00 SGST @ 2.5% 125.00',
    )
    const company = sampleCompany({ stateCode: '26' })
    expect(printed({ company, party: { stateCode: '26' } })).toContain('UTGST @ 2.5% 125.00')
  })

  it('endorses zero-rated supplies in the words of the rule', () => {
    expect(printed({ party: { registration: 'sez' } })).toContain(
      'SEZ DEVELOPER FOR AUTHORISED OPERATIONS ON PAYMENT OF INTEGRATED TAX',
    )
    const overseas = { registration: 'overseas', stateCode: '96', gstin: null }
    const exported = printed({ party: overseas, withoutPayment: true })
    expect(exported).toContain('SUPPLY MEANT FOR EXPORT UNDER BOND OR LETTER OF UNDERTAKING')
    expect(exported).toContain('Total ₹5,000.00')
  })

  it('keeps reverse-charge tax out of the total, and says who pays it', () => {
    const text = printed({ reverseCharge: true })
    expect(text).toContain('Reverse charge Yes')
    expect(text).toContain('Total ₹5,000.00 Tax of ₹250.00 is payable by the recipient')
  })

  it('prints three copies for goods, and one packing list with column totals', () => {
    const takas = [...Array(12).fill('100'), '98.5', '101.25']
    const text = printed({ lines: [{ qty: '1399.75', takas }] }, { allCopies: true })
    expect(text.match(/Tax invoice \w+/g)).toEqual([
      'Tax invoice Original',
      'Tax invoice Duplicate',
      'Tax invoice Triplicate',
    ])
    const [, list, ...more] = text.split('Packing list')
    expect(more).toEqual([])
    expect(list).toContain('14 takas, 1,399.75 m')
    expect(list).toContain('1,200.00 199.75')
    expect(list).not.toContain('₹')
  })
})

describe('other papers', () => {
  it('never mentions tax for an unregistered seller', () => {
    const party = { gstin: null, registration: 'unregistered' }
    const text = printed({ company: sampleCompany({ gstin: null }), party })
    expect(text).not.toMatch(/tax|[ICS]GST/i)
    expect(text).toContain('Total ₹5,000.00')
  })

  it.each([
    [{ status: 'draft', number: null }, 'Draft. This is not a tax document.'],
    [{ number: null }, 'Number pending.'],
    [{ status: 'cancelled', cancelReason: 'Wrong party' }, 'Cancelled: Wrong party'],
    [{ ...PORTAL_FACTS, portalTest: true }, 'Test, not valid'],
  ])('marks what is not a valid bill: %#', (stored, mark) => {
    expect(printed({ stored })).toContain(mark)
  })

  it('names the bill that a note corrects, and asks for no payment on a credit note', () => {
    const stored = { against: { number: 'INV/26-27/9', date: '2026-06-02' } }
    const text = printed({ type: 'creditNote', goodsReturned: true, stored })
    expect(text).toContain('Credit note')
    expect(text).toContain('Against invoice INV/26-27/9, 2 Jun 2026 Reason Sales return')
    expect(text).not.toMatch(/Bank details|Due date/)
  })

  it('does not pass a purchase off as our own tax invoice', () => {
    const text = printed({ kind: 'purchase', supplierNo: 'G-771' })
    expect(text).toContain('Purchase bill')
    expect(text).toContain('G-771')
    expect(text).not.toMatch(/Tax invoice|Bank details|signatory/)
  })
})

it("keeps users' text as text", () => {
  const name = `</style></title><img src=x> "A" & 'B'`
  const company = sampleCompany({ name, terms: name, bankDetails: name })
  const invoice = sampleInvoice({
    company,
    party: { name },
    remarks: name,
    lines: [{ design: name }],
  })
  const document = invoiceHtml(invoice, company, { brokerName: name })
  expect(document).not.toContain('<img')
  expect(document.match(/<\/(style|title)>/g)).toHaveLength(2)
  expect(document).toContain('&lt;img src=x&gt; &quot;A&quot; &amp; &#39;B&#39;')
})

it('writes amounts in lakhs and crores', () => {
  expect(amountInWords('12345678.50')).toBe(
    'One Crore Twenty Three Lakh Forty Five Thousand Six Hundred Seventy Eight Rupees And Fifty Paise Only',
  )
})

it('reads the paper from the page, whatever its title says', () => {
  expect(paperOf(page({ title: 'size: A4 landscape', sheets: [] }))).toMatchObject({ width: 595 })
  expect(paperOf(page({ title: '', sheets: [], landscape: true }))).toMatchObject({ width: 842 })
})
