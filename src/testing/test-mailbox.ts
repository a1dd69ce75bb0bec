import { once } from 'node:events'
import { createServer } from 'node:net'
import { createInterface } from 'node:readline'

/** Enough of an SMTP server on loopback to take mail from the real client. */
export async function openMailbox() {
  const mails = []
  const server = createServer((socket) => {
    let lines = null
    socket.write('220 mailbox\r\n')
    createInterface({ input: socket, crlfDelay: Infinity })
      .on('error', () => {})
      .on('line', (line) => {
        if (lines && line !== '.') return lines.push(line)
        if (lines) mails.push(lines.join('\n').replaceAll('=\n', ''))
        lines = line === 'DATA' ? [] : null
        socket.write(lines ? '354 go on\r\n' : '250 ok\r\n')
      })
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    env: { SMTP_URL: `smtp://127.0.0.1:${server.address().port}`, MAIL_FROM: 'books@example.com' },
    codeFor: (email) =>
      mails
        .findLast((mail) => mail.includes(`To: ${email}`))
        ?.match(/ ([A-Z\d]{5}-[A-Z\d]{5}) /)[1],
    close: () => void server.close(),
  }
}
