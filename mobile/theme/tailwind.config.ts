import { colors, radii } from './tokens'

export default { theme: { extend: { colors, borderRadius: radii } } }
