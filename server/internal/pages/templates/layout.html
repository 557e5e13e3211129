<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="theme-color" content="#10151F">
  <title>{{template "title" .}} · Sweatproof</title>
  <link rel="icon" href="/static/logo.svg">
  <link rel="stylesheet" href="/static/base.css">
  {{block "head" .}}{{end}}
</head>
<body>
  {{template "icons"}}
  <header class="header">
    <div class="header-content">
      <span class="brand"><img src="/static/logo.svg" alt="" width="32" height="32">Sweatproof</span>
      {{block "navigation" .}}{{end}}
    </div>
  </header>
  <div class="gradient">{{template "content" .}}</div>
</body>
</html>
