{{define "mascot"}}
<svg class="mascot" viewBox="-5 14 110 76" aria-hidden="true">
  <g fill="#A9C7FF">
  <ellipse cx="9" cy="47" rx="13" ry="5" transform="rotate(28 9 47)"/>
  <ellipse cx="10" cy="55" rx="11" ry="4.5" transform="rotate(8 10 55)"/>
  <ellipse cx="12" cy="62" rx="8" ry="4" transform="rotate(-14 12 62)"/>
  <g transform="translate(100 0) scale(-1 1)">
  <ellipse cx="9" cy="47" rx="13" ry="5" transform="rotate(28 9 47)"/>
  <ellipse cx="10" cy="55" rx="11" ry="4.5" transform="rotate(8 10 55)"/>
  <ellipse cx="12" cy="62" rx="8" ry="4" transform="rotate(-14 12 62)"/>
  </g>
  </g>
  <rect x="15" y="20" width="70" height="64" rx="15" fill="#F5AE4F"/>
  <path d="M15 36c0-10 6-16 15-16h40c9 0 15 6 15 16z" fill="#E4932C"/>
  <path d="M42 20h16v22l-4-3-4 3-4-3-4 3z" fill="#FFF1D6"/>
  <ellipse cx="37" cy="57" rx="4" ry="5.5" fill="#0C2350"/>
  <ellipse cx="63" cy="57" rx="4" ry="5.5" fill="#0C2350"/>
  <circle cx="38.5" cy="55" r="1.4" fill="#fff"/>
  <circle cx="64.5" cy="55" r="1.4" fill="#fff"/>
  <path d="M44 67q6 6 12 0" stroke="#0C2350" stroke-width="3" fill="none" stroke-linecap="round"/>
  <ellipse cx="27" cy="66" rx="4.5" ry="2.6" fill="#EE7F55"/>
  <ellipse cx="73" cy="66" rx="4.5" ry="2.6" fill="#EE7F55"/>
</svg>
{{end}}

{{/* Icons from Lucide (https://lucide.dev), ISC licence. The argument is a mode or a status. */}}
{{define "icon"}}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
  {{- if eq . "air"}}
  <path d="M17.8 19.2 16 11l3.5-3.5C21 6 21.5 4 21 3c-1-.5-3 0-4.5 1.5L13 8 4.8 6.2c-.5-.1-.9.1-1.1.5l-.3.5c-.2.5-.1 1 .3 1.3L9 12l-2 3H4l-1 1 3 2 2 3 1-1v-3l3-2 3.5 5.3c.3.4.8.5 1.3.3l.5-.2c.4-.3.6-.7.5-1.2"/>
  {{- else if eq . "sea"}}
  <path d="M12 2v2"/>
  <path d="M12 9.189V13"/>
  <path d="M19 12V6a2 2 0 0 0-2-2H7a2 2 0 0 0-2 2v6"/>
  <path d="M19.38 19A11.6 11.6 0 0 0 21 13l-8.188-3.639a2 2 0 0 0-1.624 0L3 13.001a11.6 11.6 0 0 0 2.81 7.76"/>
  <path d="M2 20c.6.5 1.2 1 2.5 1 2.5 0 2.5-2 5-2 1.3 0 1.9.5 2.5 1s1.2 1 2.5 1c2.5 0 2.5-2 5-2 1.3 0 1.9.5 2.5 1"/>
  {{- else if eq . "express"}}
  <path d="M15.914 4a1.5 1.5 0 0 0-2.474-1.561l-9 9A1.5 1.5 0 0 0 5.5 14h4.002a.5.5 0 0 1 .471.666L8.086 20a1.5 1.5 0 0 0 2.475 1.56l9-9A1.5 1.5 0 0 0 18.5 10h-3.997a.5.5 0 0 1-.472-.667z"/>
  {{- else if eq . "cancelled"}}
  <path d="M18 6 6 18"/>
  <path d="m6 6 12 12"/>
  {{- else}}
  <path d="M20 6 9 17l-5-5"/>
  {{- end}}
</svg>
{{end}}
