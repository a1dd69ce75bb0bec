import type { MyCompany } from '@textile/core/company'
import type { Gstr1, ReturnForm, ReturnPeriod } from '@textile/core/gst-return'
import { gstr1Workbook } from '@textile/core/gstr1-workbook'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { WORKBOOK_TYPE } from '@textile/core/report-workbook'
import { saveOrShare } from '@/components/document/save-or-share'
import { requireConnection, send } from '@/lib/data'
import { pickFile } from '@/lib/files'
import { api } from '@/lib/session'

const [JSON_TYPE, MAX_MEGABYTES, LONG_WAIT_MS] = ['application/json', 10, 120_000]

async function fetchPart<Reply>(
  company: MyCompany,
  part: string,
  query: ReturnPeriod,
): Promise<Reply> {
  await requireConnection()
  return api<Reply>({
    method: 'GET',
    path: `/companies/${company.id}/returns/${part}`,
    query,
    timeoutMs: LONG_WAIT_MS,
  })
}

const nameOf = (company: MyCompany, form: ReturnForm, { period }: ReturnPeriod): string =>
  `${form.toUpperCase()}_${company.gstin}_${period}`

export async function saveUploadFile(
  company: MyCompany,
  form: ReturnForm,
  period: ReturnPeriod,
): Promise<void> {
  const data = JSON.stringify(await fetchPart(company, form, period))
  await saveOrShare({ name: `${nameOf(company, form, period)}.json`, mimeType: JSON_TYPE, data })
}

export async function saveWorkbook(company: MyCompany, period: ReturnPeriod): Promise<void> {
  const data = gstr1Workbook(
    await fetchPart<Gstr1>(company, 'gstr1', period),
    await fetchPart(company, 'gstr1-buyers', period),
  )
  await saveOrShare({
    name: `${nameOf(company, 'gstr1', period)}.xlsx`,
    mimeType: WORKBOOK_TYPE,
    data,
  })
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text.trim())
  } catch {
    throw invalid(
      'unreadable',
      say('This is not a GSTR-2B file. Download its JSON from the portal.'),
    )
  }
}

/** Asks for a GSTR-2B file and sends it. Null if none was chosen. */
export async function readGstr2b(
  company: MyCompany,
): Promise<{ period: string; documents: number } | null> {
  // Android often knows a downloaded JSON file only as text or as bytes.
  const file = await pickFile([JSON_TYPE, 'text/plain', 'application/octet-stream'])
  if (!file) return null
  if (file.size > MAX_MEGABYTES * 1024 * 1024)
    throw invalid(
      'tooLarge',
      say('A request can be {{megabytes}} MB at most.', { megabytes: MAX_MEGABYTES }),
    )
  return send({
    method: 'POST',
    path: `/companies/${company.id}/returns/gstr2b`,
    body: parse(await file.text()),
    timeoutMs: LONG_WAIT_MS,
  })
}
