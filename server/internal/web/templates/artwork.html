{{define "calendar-icon"}}<svg class="icon outline" viewBox="0 0 24 24" aria-hidden="true"><rect x="3.5" y="5" width="17" height="15.5" rx="3"/><path d="M3.5 10h17M8 3v4M16 3v4"/></svg>{{end}}

{{define "pin-icon"}}<svg class="icon outline" viewBox="0 0 24 24" aria-hidden="true"><path d="M12 21.5c-4-4.5-7-8-7-12a7 7 0 0 1 14 0c0 4-3 7.5-7 12Z"/><circle cx="12" cy="9.5" r="2.5"/></svg>{{end}}

{{define "download-icon"}}<svg class="icon outline" viewBox="0 0 24 24" aria-hidden="true"><path d="M12 4v11M7.5 11l4.5 4.5 4.5-4.5M5 20h14"/></svg>{{end}}

{{define "coin-icon"}}<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">{{template "coin"}}</svg>{{end}}

{{define "coin"}}<circle cx="12" cy="12" r="11" fill="#FFC247"/><circle cx="12" cy="12" r="8.2" fill="#FF9500"/><path fill="#FFF" d="M12 6q1 5 6 6-5 1-6 6-1-5-6-6 5-1 6-6Z"/>{{end}}

{{define "skyline"}}
<svg viewBox="0 0 390 220" preserveAspectRatio="xMidYMax slice" aria-hidden="true">
  <linearGradient id="sky" x1="0.2" y1="0" x2="0.6" y2="1"><stop offset="0.1" stop-color="#FFB340"/><stop offset="1" stop-color="#E2502B"/></linearGradient>
  <rect width="390" height="220" fill="url(#sky)"/>
  <circle cx="284" cy="120" r="54" fill="#FFF" opacity="0.1"/>
  <circle cx="284" cy="120" r="32" fill="#FFF" opacity="0.36"/>
  <g fill="#5A1708">
    <path opacity="0.26" d="M0 240V150h22v-18h26v26h16v-38l14-9 14 9v30h20v-22h24v30h18v-48h8V96h3v14h9v40h22v-16h28v22h20v-30l24-8v40h26v-22h22v-16h20v34h20v-20h34v106Z"/>
    <path opacity="0.82" d="M0 240v-58h16v-12l15-10 15 10v18h14v-26h10v-24l9-16 9 16v24h10v22h20v-10h6a17 17 0 0 1 15-17v-8h3v8a17 17 0 0 1 15 17h6v18h18v-24h26v30h15v-16q58 16 116 0v18h12v-34h24v14h16v64ZM229 186v-38h-6v-9h15v9h-6v38ZM328 186v-38h-6v-9h15v9h-6v38Z"/>
  </g>
  <path fill="#FFB340" opacity="0.6" d="M24 178h5v7h-5zm10 0h5v7h-5zm42-34h5v7h-5zm-8 32h5v7h-5zm16 14h5v7h-5zm44-6h5v7h-5zm12 0h5v7h-5zm12 0h5v7h-5zm35-8h5v7h-5zm10 14h5v7h-5zm159-16h5v7h-5z"/>
  <g transform="translate(124 104) scale(1.2)">{{template "coin"}}</g>
  <g transform="translate(196 78) scale(1.7)">{{template "coin"}}</g>
  <g transform="translate(344 118)">{{template "coin"}}</g>
</svg>
{{end}}
