<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Choose a test account</title>
<style>
  :root { color-scheme: light dark; font: 15px/20px system-ui, sans-serif; }
  body { max-width: 420px; margin: 0 auto; padding: 12px 8px; }
  h1 { margin: 0; font-size: 22px; line-height: 30px; }
  p, small { color: light-dark(#566275, #a3afc2); }
  p { margin: 2px 0 12px; }
  button, input { box-sizing: border-box; min-height: 44px; border: 0; font: inherit; }
  button { cursor: pointer; }
  .account { display: flex; width: 100%; align-items: center; gap: 12px; padding: 8px; border-radius: 16px; background: none; text-align: left; }
  .account:hover, .account:active { background: light-dark(#e9eff7, #232c3d); }
  .account strong { display: block; }
  .initial { display: grid; width: 40px; height: 40px; place-items: center; border-radius: 50%; background: light-dark(#e0eeff, #14304f); color: light-dark(#0a5fd0, #62b4ff); font-weight: 700; }
  .new { display: flex; align-items: flex-end; gap: 8px; margin-top: 16px; }
  .new label { display: grid; flex: 1; gap: 4px; }
  .new input { min-width: 0; padding: 0 16px; border: 1px solid light-dark(#d5deea, #313c50); border-radius: 22px; font-size: 16px; }
  .new button { padding: 0 20px; border-radius: 22px; background: #0a66d6; color: #fff; font-weight: 600; }
</style>
<h1>Choose a test account</h1>
<p>These exist only on this development server.</p>
<form method="post">
  {{range .}}
  <button class="account" name="name" value="{{.Name}}">
    <span class="initial" aria-hidden="true">{{slice .Name 0 1}}</span>
    <span><strong>{{.Name}}</strong><small>{{.Description}}</small></span>
  </button>
  {{end}}
</form>
<form class="new" method="post">
  <label>Or any other name <input name="name" required></label>
  <button>Sign in</button>
</form>
</html>
