export const gzip = text =>
    new Response(new Response(text).body.pipeThrough(new CompressionStream("gzip"))).arrayBuffer();
