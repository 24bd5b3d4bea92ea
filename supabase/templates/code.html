<h2>Sign in to Readymile</h2>
<p>Enter this code in the app:</p>
<p style="font-size: 28px; font-weight: 800; letter-spacing: 4px">{{ .Token }}</p>
<p>It works once. If you did not ask for it, you can ignore this message.</p>
