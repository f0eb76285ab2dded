- id: 1884-gapsin-coup
  year: 1884
  calendar: gregorian
  lunarDate: { year: 1884, month: 10, day: 17 }
  placeIds: [tour-127642]
  source:
    dataset: annals
    reference: wza_12110017_002
  texts:
    ko:
      title: 갑신정변
      summary: 김옥균 등 개화파가 우정총국 낙성 축하연을 틈타 일본의 지원을 업고 정변을 일으켰습니다. 새 정부는 사흘째에 청군이 창덕궁을 공격하면서 무너졌습니다.
    en:
      title: The Gapsin Coup
      summary: Kim Ok-gyun and other young reformers, backed by Japan, launched a coup during a banquet for Korea's new post office. Their government collapsed on the third day, when Qing troops stormed Changdeokgung Palace.
    ja:
      title: 甲申政変
      summary: 金玉均ら若い開化派が、郵政総局の落成祝宴に乗じ、日本の支援を得て政変を起こしました。新政権は三日目に清軍が昌徳宮を攻めて崩壊しました。
    zh-Hans:
      title: 甲申政变
      summary: 金玉均等年轻的开化派借邮政总局落成宴会之机，在日本支持下发动政变。第三天清军攻入昌德宫，新政府随即瓦解。
    es:
      title: El golpe de Gapsin
      summary: Kim Ok-gyun y otros jóvenes reformistas, con apoyo japonés, dieron un golpe en el banquete de la nueva oficina de correos. Su gobierno cayó al tercer día, cuando tropas Qing asaltaron el Palacio Changdeokgung.
    pt:
      title: O golpe de Gapsin
      summary: Kim Ok-gyun e outros jovens reformistas, com apoio japonês, deram um golpe no banquete da nova sede dos correios. Seu governo caiu no terceiro dia, quando tropas Qing invadiram o Palácio Changdeokgung.
    vi:
      title: Chính biến Giáp Thân
      summary: Kim Ok-gyun cùng các nhà cải cách trẻ, được Nhật hậu thuẫn, đảo chính giữa tiệc khánh thành bưu cục. Chính phủ mới sụp đổ vào ngày thứ ba khi quân Thanh đánh vào Cung điện Changdeokgung.
    th:
      title: รัฐประหารคัปชิน
      summary: คิมอกกยุนและนักปฏิรูปหนุ่มที่ญี่ปุ่นหนุนก่อรัฐประหารระหว่างงานเลี้ยงเปิดที่ทำการไปรษณีย์ รัฐบาลใหม่ล้มในวันที่สามเมื่อทหารชิงบุกพระราชวังชังด็อกกุง
    id:
      title: Kudeta Gapsin
      summary: Kim Ok-gyun dan kaum pembaru muda, didukung Jepang, melancarkan kudeta saat jamuan peresmian kantor pos. Pemerintahan mereka runtuh pada hari ketiga ketika pasukan Qing menyerbu Istana Changdeokgung.
