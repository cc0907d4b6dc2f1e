<!doctype html>
<html lang="{{.Language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  <title>{{with .Shipment}}{{.Code}} · {{.StatusName}}{{else}}{{.Labels.NotFoundTitle}}{{end}} · Gửi Xa</title>
  <style>{{.StyleSheet}}</style>
</head>
<body>
  <header>
    <span class="brand">{{template "mascot"}}Gửi Xa</span>
    {{if eq .Language "en"}}
    <a class="language" href="?lang=vi" lang="vi" hreflang="vi">Tiếng Việt</a>
    {{else}}
    <a class="language" href="?lang=en" lang="en" hreflang="en">English</a>
    {{end}}
  </header>
  {{with .Shipment}}
  <main class="{{.Status}}">
    <h1><span class="caption">{{$.Labels.Title}}</span> {{.Code}}</h1>

    <section class="hero">
      <p class="status">{{.StatusName}}</p>
      <h2>{{.Headline}}</h2>
      <div class="route" aria-hidden="true">
        <span class="country">{{.Origin.CountryCode}}</span>
        <span class="leg covered"></span>
        {{template "icon" .Mode}}
        <span class="leg remaining"></span>
        <span class="country">{{.Destination.CountryCode}}</span>
      </div>
      <div class="locations">{{template "location" .Origin}}{{template "location" .Destination}}</div>
    </section>

    <section class="card">
      <div class="card-heading">
        <h2>{{$.Labels.Milestones}}</h2>
        <span class="caption">{{$.Labels.TimeZone}}</span>
      </div>
      <ol>
        {{range .Milestones}}
        <li class="{{if .Time}}reached{{end}}" {{if eq .Status $.Shipment.Status}}aria-current="step"{{end}}>
          <span class="marker">{{if .Time}}{{template "icon" .Status}}{{end}}</span>
          <span class="name">{{.Name}}</span>
          <span class="caption">{{.Time}}</span>
        </li>
        {{end}}
      </ol>
    </section>

    <dl class="card">
      {{with .Carrier}}<div><dt>{{$.Labels.Carrier}}</dt><dd><bdi>{{.}}</bdi></dd></div>{{end}}
      {{with .TrackingNumber}}<div><dt>{{$.Labels.TrackingNumber}}</dt><dd class="selectable"><bdi>{{.}}</bdi></dd></div>{{end}}
      <div><dt>{{$.Labels.Service}}</dt><dd>{{.ModeName}}</dd></div>
      <div><dt>{{$.Labels.Packages}}</dt><dd>{{.PackageCount}}</dd></div>
    </dl>
  </main>
  <footer class="caption">{{$.Labels.Footer}}</footer>
  {{else}}
  <main>
    <section class="hero not-found">
      {{template "mascot"}}
      <h1>{{.Labels.NotFoundTitle}}</h1>
      <p>{{.Labels.NotFoundMessage}}</p>
    </section>
  </main>
  {{end}}
</body>
</html>

{{define "location"}}<p><bdi>{{.City}}</bdi><span>{{.CountryName}}</span></p>{{end}}
