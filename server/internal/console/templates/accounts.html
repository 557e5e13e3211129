{{define "title"}}Accounts{{end}}

{{define "content"}}
<main class="page">
  <h1 class="page-title">Accounts</h1>
  {{template "banner" .}}
  <div class="columns">
    <section class="card">
      <h2>Suspended</h2>
      {{with .Entries}}
      <p class="caption">Open a suspension to reinstate the account.</p>
      {{template "linked entries" .}}
      {{else}}
      <p class="row secondary"><span class="emblem success">{{template "icon" "dismiss"}}</span>Nobody is suspended.</p>
      {{end}}
      {{template "paging" .}}
    </section>
    {{with .Form}}
    <form class="card" method="post" action="/console/accounts" autocomplete="off">
      <h2>Delete on request</h2>
      <p class="caption">For someone who asked for deletion and can’t use the app. Check that it’s them first: their profile and photos are erased for good.</p>
      <div class="field">
        <label for="user-id"><strong>Account ID</strong></label>
        <input id="user-id" name="userId" value="{{.UserID}}" required spellcheck="false" {{if .UserIDError}}aria-invalid="true" aria-describedby="user-id-error"{{end}}>
        {{with .UserIDError}}<p class="field-error" id="user-id-error">{{.}}</p>{{end}}
      </div>
      <div class="field">
        <label for="confirmation"><strong>Type DELETE</strong></label>
        <input id="confirmation" name="confirmation" value="{{.Confirmation}}" required {{if .ConfirmationError}}aria-invalid="true" aria-describedby="confirmation-error"{{end}}>
        {{with .ConfirmationError}}<p class="field-error" id="confirmation-error">{{.}}</p>{{end}}
      </div>
      <button class="button wide tonal error">Delete account</button>
    </form>
    {{end}}
  </div>
</main>
{{end}}
