- id: 1932-yun-bong-gil-executed
  year: 1932
  calendar: gregorian
  placeIds: [tour-125968, tour-127643]
  source:
    dataset: kowiki-article
    reference: 윤봉길
  texts:
    ko:
      title: 윤봉길 순국
      summary: 그해 4월 상하이에서 일본군 수뇌부에 폭탄을 던진 윤봉길이 스물넷에 일본에서 총살되었습니다. 고향 예산의 충의사가 그를 기리며, 유해는 광복 뒤 효창공원에 묻혔습니다.
    en:
      title: Yun Bong-gil is executed
      summary: Yun Bong-gil, aged twenty-four, was shot in Japan for his bomb attack on Japanese commanders in Shanghai that April. Chunguisa Shrine honours him in his native Yesan, and his remains were reburied in Hyochang Park after liberation.
    ja:
      title: 尹奉吉の処刑
      summary: 同年四月に上海で日本軍首脳に爆弾を投げた尹奉吉が、二十四歳で日本で銃殺されました。故郷の礼山の忠義祠に祀られ、遺骨は解放後に孝昌公園へ移されました。
    zh-Hans:
      title: 尹奉吉就义
      summary: 当年四月在上海向日军将领投弹的尹奉吉在日本被枪决，年仅二十四岁。故乡礼山的忠义祠供奉着他，遗骸在光复后迁葬孝昌公园。
    es:
      title: Ejecutan a Yun Bong-gil
      summary: Con veinticuatro años, Yun Bong-gil fue fusilado en Japón por su atentado con bomba de abril contra mandos japoneses en Shanghái. Lo honra el Santuario Chunguisa de su Yesan natal, y sus restos se trasladaron al parque Hyochang tras la liberación.
    pt:
      title: Yun Bong-gil é executado
      summary: Aos vinte e quatro anos, Yun Bong-gil foi fuzilado no Japão pelo atentado a bomba de abril contra comandantes japoneses em Xangai. O Santuário Chunguisa o homenageia em sua Yesan natal, e seus restos foram levados para o parque Hyochang após a libertação.
    vi:
      title: Yun Bong-gil bị xử bắn
      summary: Ở tuổi hai mươi tư, Yun Bong-gil bị xử bắn tại Nhật vì ném bom vào tướng lĩnh Nhật ở Thượng Hải hồi tháng 4. Đền Chunguisa ở quê Yesan thờ ông, còn hài cốt được cải táng về công viên Hyochang sau ngày giải phóng.
    th:
      title: ยุนบงกิลถูกประหาร
      summary: ยุนบงกิลวัยยี่สิบสี่ถูกยิงเป้าในญี่ปุ่นฐานขว้างระเบิดใส่ผู้นำทหารญี่ปุ่นที่เซี่ยงไฮ้เมื่อเดือนเมษายน ศาลชุงอึยซาในเยซันบ้านเกิดรำลึกถึงเขา และอัฐิถูกย้ายมาฝังที่สวนฮโยชังหลังได้รับเอกราช
    id:
      title: Yun Bong-gil dieksekusi
      summary: Pada usia dua puluh empat, Yun Bong-gil ditembak mati di Jepang atas serangan bomnya terhadap petinggi Jepang di Shanghai pada April. Kuil Chunguisa di kampungnya, Yesan, menghormatinya, dan jenazahnya dimakamkan ulang di Taman Hyochang setelah kemerdekaan.
