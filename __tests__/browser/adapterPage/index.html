<!doctype html>
<meta charset="utf-8" />
<title>Adapters</title>
<button>Run</button>
<div id="root"></div>
<script type="module" src="./main.js"></script>
