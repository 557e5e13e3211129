{{define "icon"}}<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><use href="#icon-{{.}}"/></svg>{{end}}

{{define "icons"}}
<svg class="icon-definitions" aria-hidden="true">
  <defs>
    <path id="icon-message" d="M5 5h14a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2h-8l-4 4v-4H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2z"/>
    <g id="icon-comment"><use href="#icon-message"/><path d="M8 9.5h8M8 12.5h5"/></g>
    <g id="icon-selfie"><path d="M5 7h3l1.5-2.5h5L16 7h3a2 2 0 0 1 2 2v8.5a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V9a2 2 0 0 1 2-2z"/><circle cx="12" cy="13" r="3.3"/></g>
    <g id="icon-member"><circle cx="12" cy="8" r="3.8"/><path d="M4.5 20a7.5 5.5 0 0 1 15 0"/></g>
    <g id="icon-restore"><path d="M2.5 12q3.5-6.5 9.5-6.5t9.5 6.5q-3.5 6.5-9.5 6.5T2.5 12z"/><circle cx="12" cy="12" r="2.6"/></g>
    <g id="icon-hide"><use href="#icon-restore"/><path d="M4 4l16 16"/></g>
    <g id="icon-suspend"><circle cx="12" cy="12" r="8.5"/><path d="M6 6l12 12"/></g>
    <path id="icon-reinstate" d="M8 5L4 9l4 4M4 9h10.5a5 5 0 0 1 0 10H9"/>
    <path id="icon-dismiss" d="M5 12.5l4.5 4.5L19 7.5"/>
    <path id="icon-delete" d="M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5"/>
    <path id="icon-shield" d="M12 3l7.5 3v5.5q0 7-7.5 9.5-7.5-2.5-7.5-9.5V6zM9 12l2.2 2.2L15.5 10"/>
    <path id="icon-lock" d="M6.5 10.5h11a1.5 1.5 0 0 1 1.5 1.5v7a1.5 1.5 0 0 1-1.5 1.5h-11A1.5 1.5 0 0 1 5 19v-7a1.5 1.5 0 0 1 1.5-1.5zM8 10.5V7.5a4 4 0 0 1 8 0v3M12 14.5v2"/>
    <path id="icon-link" d="M10 7.5H7.5a4.5 4.5 0 0 0 0 9H10M14 7.5h2.5a4.5 4.5 0 0 1 0 9H14M8.5 12h7"/>
    <path id="icon-ticket" d="M3 6h18v4a2 2 0 0 0 0 4v4H3v-4a2 2 0 0 0 0-4zM14 9v1M14 14v1"/>
    <g id="icon-history"><circle cx="12" cy="12" r="8.5"/><path d="M12 7.5V12l3 2"/></g>
    <g id="icon-alert"><circle cx="12" cy="12" r="8.5"/><path d="M12 7.5v5M12 16v.2"/></g>
    <path id="icon-back" d="M19 12H5M11 6l-6 6 6 6"/>
    <path id="icon-chevron" d="M9.5 6l6 6-6 6"/>
  </defs>
</svg>
{{end}}
