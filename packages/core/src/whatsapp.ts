/** Country code and digits. A number without a code is Indian; one that fits no pattern gives ''. */
function whatsAppNumber(phone: string): string {
  const typed = phone.replace(/[ -]/g, '')
  const [, international] = /^(?:\+|00)(\d{8,15})$/.exec(typed) ?? []
  const [, indian] = /^(?:0|91)?([1-9]\d{9})$/.exec(typed) ?? []
  return international ?? (indian ? `91${indian}` : '')
}

/** Opens a chat with the message typed in. Without a number, WhatsApp asks whom to send it to. */
export function whatsAppLink(phone: string | null | undefined, message: string): string {
  return `https://wa.me/${whatsAppNumber(phone ?? '')}?text=${encodeURIComponent(message)}`
}
