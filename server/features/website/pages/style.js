import { BRAND } from '@linteau/core/brand.js';
import { trusted } from '@linteau/core/html.js';

export const STYLE = trusted(`
* { box-sizing: border-box; margin: 0 }
body { display: flex; flex-direction: column; min-height: 100vh; background: ${BRAND.page}; color: ${BRAND.ink}; font: 16px/1.55 Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; overflow-wrap: anywhere }
a { color: inherit }
img { display: block }
.wrap { width: 100%; max-width: 1160px; margin: 0 auto; padding: 0 20px }
header { background: ${BRAND.navy}; color: ${BRAND.white}; border-bottom: 3px solid ${BRAND.gold} }
header .wrap { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0 16px; min-height: 64px }
header a { display: flex; align-items: center; gap: 12px; min-height: 44px; font-weight: 600; text-decoration: none }
header a:first-child { font-size: 19px; font-weight: 800 }
header img { max-width: 110px; height: 40px; border-radius: 6px; object-fit: contain }
main.wrap { display: grid; flex: 1; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 20px; padding-top: 24px; padding-bottom: 48px }
footer { padding: 24px 0; border-top: 1px solid ${BRAND.divider}; background: ${BRAND.white}; color: ${BRAND.slate}; font-size: 13px }
h1, h2 { color: ${BRAND.navy}; font-weight: 800; line-height: 1.2 }
h1 { font-size: clamp(24px, 4vw, 32px); letter-spacing: -.02em }
h2 { font-size: 18px }
section, .card { border-radius: 16px; background: ${BRAND.white}; box-shadow: 0 4px 14px rgba(184, 196, 214, .3) }
section { display: grid; gap: 12px; padding: 22px }
.place { color: ${BRAND.slate}; font-size: 13px; font-weight: 700; letter-spacing: .04em; text-transform: uppercase }
.price { color: ${BRAND.slate}; font-size: 14px }
.price b { margin-right: 4px; color: ${BRAND.navy}; font-size: 32px; font-weight: 800; letter-spacing: -.02em; line-height: 1.15; white-space: nowrap }
.small { color: ${BRAND.slate}; font-size: 13px }
.text { white-space: pre-line }
.chips, .tags, nav { display: flex; flex-wrap: wrap; gap: 6px; padding: 0; list-style: none }
.chips li, .tags li { padding: 3px 10px; border-radius: 7px; background: ${BRAND.recess}; color: ${BRAND.navy}; font-size: 14px; font-weight: 600 }
.tags li { background: #F5ECDD; font-size: 12px; font-weight: 700; letter-spacing: .04em; text-transform: uppercase }
.tags li:first-child { background: ${BRAND.navy}; color: ${BRAND.white} }
.filters { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 10px 24px }
nav a, .button { display: flex; flex: none; align-items: center; justify-content: center; min-height: 44px; padding: 0 18px; border: 1.5px solid ${BRAND.divider}; border-radius: 22px; background: ${BRAND.white}; color: ${BRAND.navy}; font: inherit; font-size: 15px; font-weight: 700; text-decoration: none }
nav a { padding: 0 12px; font-size: 14px }
  .button { min-height: 48px; border-color: ${BRAND.navy}; border-radius: 12px }
nav a[aria-current=true], .button.main { border-color: ${BRAND.navy}; background: ${BRAND.navy}; color: ${BRAND.white} }
nav a:hover, .button:hover { opacity: .85 }
.alone { justify-self: center; justify-items: center; text-align: center }
section.alone { width: 100%; padding: 56px 22px }
.back { justify-self: start; margin: -12px 0; padding: 10px 0; color: ${BRAND.navy}; font-weight: 700; text-decoration: none }
.cards { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr)); gap: 22px }
.card { position: relative; display: flex; flex-direction: column; overflow: hidden; text-decoration: none }
.card:hover h2 { text-decoration: underline }
.card img, .card svg { width: 100%; aspect-ratio: 3 / 2; background: ${BRAND.recess}; object-fit: cover; fill: ${BRAND.divider} }
.card .tags { position: absolute; top: 12px; left: 12px }
.card > div { display: flex; flex: 1; flex-direction: column; gap: 8px; padding: 16px }
.card .price b { font-size: 24px }
.card .scales { margin-top: auto; padding-top: 4px; font-size: 11.5px }
.gallery { display: flex; gap: 10px; overflow-x: auto; border-radius: 16px; scroll-snap-type: x mandatory }
.gallery img { flex: none; width: min(88%, 720px); aspect-ratio: 3 / 2; border-radius: 16px; background: ${BRAND.recess}; object-fit: cover; scroll-snap-align: start; scroll-margin-top: 140px }
.gallery img:only-child { width: 100%; max-height: 520px }
.thumbs { margin-top: -10px }
.thumbs a { padding: 0; overflow: hidden; border: 0; border-radius: 8px }
.thumbs img { width: 78px; height: 52px; object-fit: cover }
.columns, .column { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 20px }
dl { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(260px, 100%), 1fr)); gap: 0 32px }
dl div { display: flex; justify-content: space-between; gap: 16px; padding: 8px 0; border-bottom: 1px solid ${BRAND.recess} }
dt { color: ${BRAND.slate} }
dd { font-weight: 600 }
@media (min-width: 860px) { .columns { grid-template-columns: minmax(0, 1fr) 380px } }`);
