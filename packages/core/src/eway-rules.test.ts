import { expect, test } from 'vitest'
import { ewayNeed } from './eway-rules'

const at = (place) => ({ stateCode: place.slice(0, 2), city: place.slice(3) })
const jobWork = { movement: 'toJobWork' }

test.each([
  ['24 Surat', '27 Mumbai', '50000.00', {}, false],
  ['24 Surat', '27 Mumbai', '50000.01', {}, true],
  ['24 Surat', '27 Mumbai', '1.00', jobWork, true],
  ['24 Surat', '24 SURAT', '900000.00', {}, false],
  ['24 Surat', '24 Rajkot', '50000.01', {}, true],
  ['24 Surat', '24 Rajkot', '900000.00', jobWork, false],
  ['24 Surat', '24 Rajkot', '900000.00', { ...jobWork, hsns: ['520100'] }, true],
  ['27 Bhiwandi', '27 Mumbai', '100000.00', {}, false],
  ['27 Bhiwandi', '27 Mumbai', '100000.01', { ...jobWork, distanceKm: 50 }, false],
  ['27 Bhiwandi', '27 Mumbai', '100000.01', { ...jobWork, distanceKm: 51 }, true],
  ['27 Bhiwandi', '27 Mumbai', '100000.01', jobWork, true],
  ['03 Ludhiana', '03 Khanna', '200000.00', { ...jobWork, distanceKm: 45, hsns: ['540233'] }, true],
  ['08 Jaipur', '08 Jaipur', '200000.00', {}, false],
  ['08 Jaipur', '08 Pali', '100000.01', {}, true],
  ['33 Tiruppur', '33 Erode', '900000.00', { ...jobWork, hsns: ['600622'] }, false],
  ['33 Tiruppur', '33 Erode', '100000.01', { hsns: ['600622'] }, true],
  ['19 Kolkata', '19 Howrah', '60000.00', { date: '2026-05-31' }, false],
  ['19 Kolkata', '19 Howrah', '60000.00', { date: '2026-06-01' }, true],
])('%s to %s, worth %s, %o: %s', (start, end, value, more, needed) => {
  const haul = { movement: 'sale', date: '2026-05-10', hsns: ['540752'], distanceKm: null, ...more }
  const need = ewayNeed({ ...haul, start: at(start), end: at(end), value }, [])
  expect(need.needed).toBe(needed)
  expect(need.why.text).toMatch(needed ? /^Needed/ : /^Not needed/)
})
