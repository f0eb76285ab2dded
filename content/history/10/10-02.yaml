- id: 1908-sunjong-train-to-royal-tombs
  year: 1908
  calendar: gregorian
  placeIds: [tour-127447]
  source:
    dataset: khs
    reference: '3413101980000'
  texts:
    ko:
      title: 순종, 기차를 타고 능행에 나서다
      summary: 순종 황제가 기차로 수원에 내려가 사도세자와 정조가 잠든 융릉과 건릉을 참배했습니다. 백여 년 전 정조가 말과 가마의 긴 행렬을 이끌고 오가던 길이었습니다.
    en:
      title: The emperor takes a train to the royal tombs
      summary: Emperor Sunjong travelled by rail to Suwon to pay respects at Yungneung and Geolleung, the tombs of Prince Sado and King Jeongjo. A century earlier, Jeongjo had made the same pilgrimage with long processions of horses and palanquins.
    ja:
      title: 純宗、汽車で王陵へ
      summary: 純宗皇帝が汽車で水原に向かい、思悼世子と正祖の眠る隆陵と健陵に参拝しました。百年余り前には、正祖が馬や輿の長い行列で通った道のりです。
    zh-Hans:
      title: 纯宗乘火车谒陵
      summary: 纯宗皇帝乘火车前往水原，拜谒思悼世子的隆陵和正祖的健陵。一百多年前，正祖走这段路靠的是浩荡的车马仪仗。
    es:
      title: El emperador va en tren a las tumbas reales
      summary: El emperador Sunjong viajó en tren a Suwon para honrar Yungneung y Geolleung, las tumbas del príncipe Sado y del rey Jeongjo. Un siglo antes, Jeongjo hacía la misma peregrinación con largos cortejos de caballos y palanquines.
    pt:
      title: O imperador vai de trem aos túmulos reais
      summary: O imperador Sunjong viajou de trem a Suwon para reverenciar Yungneung e Geolleung, túmulos do príncipe Sado e do rei Jeongjo. Um século antes, Jeongjo fazia a mesma peregrinação com longos cortejos de cavalos e liteiras.
    vi:
      title: Hoàng đế đi tàu hỏa viếng lăng
      summary: Hoàng đế Sunjong đi tàu hỏa xuống Suwon viếng Yungneung và Geolleung, lăng của Thế tử Sado và vua Jeongjo. Một thế kỷ trước, Jeongjo đi chặng đường này với đoàn ngựa kiệu dài dằng dặc.
    th:
      title: จักรพรรดิประทับรถไฟไปสุสานหลวง
      summary: จักรพรรดิซุนจงเสด็จโดยรถไฟไปซูวอนเพื่อสักการะยุงนึงและคอลลึง สุสานขององค์ชายซาโดและพระเจ้าชองโจ ร้อยปีก่อนหน้านั้นพระเจ้าชองโจเสด็จเส้นทางเดียวกันด้วยขบวนม้าและเกี้ยวอันยาวเหยียด
    id:
      title: Kaisar naik kereta ke makam kerajaan
      summary: Kaisar Sunjong naik kereta api ke Suwon untuk berziarah ke Yungneung dan Geolleung, makam Pangeran Sado dan Raja Jeongjo. Seabad sebelumnya, Jeongjo menempuh rute itu dengan iringan panjang kuda dan tandu.
