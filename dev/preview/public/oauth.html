<!doctype html>
<link rel="icon" href="data:," />
<title>Signing in</title>
