<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'"
    />
    <style>
      html,
      body,
      canvas {
        position: fixed;
        inset: 0;
        width: 100%;
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0f172a;
      }
      .label {
        position: fixed;
        top: 0;
        left: 0;
        display: flex;
        align-items: center;
        gap: 6px;
        padding: 4px 10px 4px 8px;
        border-radius: 12px;
        background: rgb(15 23 42 / 84%);
        color: #fff;
        font:
          600 11px/15px system-ui,
          sans-serif;
        white-space: nowrap;
        will-change: transform;
      }
      .label::before {
        content: '';
        width: 8px;
        height: 8px;
        border-radius: 4px;
        background: var(--accent);
      }
      .label::after {
        content: '';
        position: absolute;
        top: 100%;
        left: calc(50% + var(--stem-offset));
        width: 1.5px;
        height: 14px;
        background: linear-gradient(#fff, transparent);
      }
      .label b {
        max-width: 150px;
        overflow: hidden;
        font-weight: inherit;
        text-overflow: ellipsis;
      }
      .label span {
        color: #cbd5e1;
        font-weight: 400;
      }
      .label span:empty {
        display: none;
      }
      .newParcel {
        --accent: #39dfff;
        background: #2563eb;
        font-size: 13px;
        line-height: 17px;
      }
      .newParcel span {
        color: #fff;
      }
      .oldParcel {
        --accent: #36aaff;
      }
      .school {
        --accent: #f59e0b;
      }
      .mosque {
        --accent: #73d4ff;
      }
      .health {
        --accent: #f87171;
      }
      .park {
        --accent: #22c55e;
      }
    </style>
  </head>
  <body>
    <!-- script -->
  </body>
</html>
