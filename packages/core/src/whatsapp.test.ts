import { expect, test } from 'vitest'
import { whatsAppLink } from './whatsapp'

test.each([
  ['98765 43210', '919876543210'],
  ['098765-43210', '919876543210'],
  ['+91 98765 43210', '919876543210'],
  ['919876543210', '919876543210'],
  ['9198765432', '919198765432'],
  ['00971 50 123 4567', '971501234567'],
  ['2345678', ''],
  [null, ''],
])('the chat of %s is %j', (phone, number) => {
  expect(whatsAppLink(phone, 'Bill 42')).toBe(`https://wa.me/${number}?text=Bill%2042`)
})

test('a name stays text in the link', () => {
  const message = 'A & B #1 ?phone=1\n₹5 અંબિકા'
  expect([...new URL(whatsAppLink(null, message)).searchParams]).toEqual([['text', message]])
})
