<!doctype html>
<html lang="{{ language }}" dir="{{ language.text_direction }}">
  <body style="margin: 0; padding: 24px 16px; background: #f8fafc; color: #0f172a; font: 16px/1.5 Inter, Arial, sans-serif">
    <div dir="{{ language.text_direction }}" style="max-width: 440px; margin: auto; overflow: hidden; border: 1px solid #e2e8f0; border-radius: 12px; background: #fff">
      <div style="padding: 14px 20px; border-bottom: 3px solid #3b82f6; background: #1e293b; color: #fff; font-size: 20px; font-weight: 700">Pafta</div>
      <div style="padding: 20px">
        <p style="margin: 0">{{ instruction }}</p>
        <p dir="ltr" style="margin: 16px 0; padding: 12px; border: 1px solid #3b82f6; border-radius: 10px; font-size: 32px; font-weight: 800; letter-spacing: 8px; text-align: center">{{ code }}</p>
        <p style="margin: 0; color: #475569; font-size: 14px">{{ footnote }}</p>
      </div>
    </div>
  </body>
</html>
