{{define "title"}}Delete your account{{end}}

{{define "content"}}
<main class="page narrow">
  <h1 class="page-title">Delete your account</h1>
  <section class="card">
    <h2>In the app</h2>
    <ol class="steps">
      <li>Tap your picture at the top of Home, then the gear.</li>
      <li>Tap <strong>Delete account</strong>.</li>
      <li>Type <strong>DELETE</strong> and confirm. It takes effect at once and can’t be undone.</li>
    </ol>
  </section>
  <section class="card">
    <h2>Without the app</h2>
    <p class="secondary">If you can’t sign in, ask us to delete it. Tell us your display name, how you sign in, and a league you’re in. We’ll check that it’s you first.</p>
    <a class="button wide tonal" href="{{.ContactURL}}">Request deletion</a>
  </section>
  <section class="card">
    <h2>What is erased</h2>
    <ul>
      <li>Your name, profile picture and settings</li>
      <li>Your selfies, with the comments on them, and your chat photos</li>
      <li>Your reactions and the list of people you blocked</li>
      <li>The link to your sign-in account and your devices</li>
    </ul>
    <h2>What stays</h2>
    <p class="secondary">Your messages, comments and workout counts stay with your leagues under “Deleted user” for as long as the league exists. You can delete messages and comments yourself first. Reports stay with our moderators, without your name.</p>
  </section>
  <p class="footer"><a href="{{.PrivacyURL}}">Privacy policy</a></p>
</main>
{{end}}
