<style>
  #simulated-probe {
    position: fixed;
    top: 50%;
    right: 0;
    z-index: 10000;
    color: #e2e2e9;
    font:
      14px system-ui,
      sans-serif;

    /* As wide as the app's margin, so that it covers nothing while it is closed. */
    summary {
      position: absolute;
      right: 0;
      padding: 12px 0;
      border-radius: 6px 0 0 6px;
      background: #d0bcff;
      color: #111318;
      font-size: 12px;
      line-height: 16px;
      list-style: none;
      white-space: nowrap;
      writing-mode: vertical-rl;
      cursor: pointer;
    }
    form {
      display: grid;
      grid-template-columns: repeat(3, 1fr);
      gap: 6px;
      align-items: center;
      margin-right: 16px;
      padding: 8px;
      border: 1px solid #d0bcff;
      border-radius: 8px;
      background: #211f26;
    }
    button,
    [type='number'] {
      box-sizing: border-box;
      width: 72px;
      height: 44px;
      border-radius: 6px;
      background: #3f4759;
      font: inherit;
      text-align: center;
    }
    button:active {
      opacity: 0.6;
    }
    label:first-of-type {
      grid-column: span 2;
    }
  }
</style>
<details id="simulated-probe">
  <summary>Simulated probe</summary>
  <form>
    <button type="button" value="3.1">Cold</button>
    <button type="button" value="22.2">Warm</button>
    <button type="button" value="78.3">Hot</button>
    <button type="button" value="0.2">Iced</button>
    <button type="button" value="99.7">Boiling</button>
    <button type="button" name="press">Press button</button>
    <label>Food <input type="number" name="celsius" step="any" value="3.1" /> °C</label>
    <label><input type="checkbox" name="on" checked /> On</label>
  </form>
</details>
<script src="/simulated-probe.js"></script>
