{#- Mail clients apply only inline styles reliably. -#}
<div style="max-width: 420px; margin: 0 auto; padding: 24px; color: #18181b; font: 16px/1.5 system-ui, sans-serif">
  <p style="color: #6d28d9; font-size: 20px; font-weight: 800">Tripoint</p>
  <p>{{ text.instruction }}</p>
  <p style="padding: 16px; border-radius: 16px; background: #f7f7f8; font-size: 32px; font-weight: 700; letter-spacing: 6px; text-align: center">{{ code }}</p>
  <p style="color: #5b5b66; font-size: 14px">{{ text.disclaimer }}</p>
</div>
