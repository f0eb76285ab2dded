- id: 1596-royal-tablets-at-jeondeungsa
  year: 1596
  calendar: gregorian
  lunarDate: { year: 1596, month: 2, day: 26 }
  placeIds: [tour-125534]
  source:
    dataset: annals
    reference: wna_12902026_001
  texts:
    ko:
      title: 전등사에 모신 왕실 위패
      summary: 임진왜란 중 강화로 피해 있던 왕실의 위패와 영정을 전등사에 봉안했다는 보고가 조정에 올라왔습니다. 산성에 둘러싸인 이 절은 훗날 조선왕조실록을 지키는 일도 맡았습니다.
    en:
      title: Royal tablets find refuge in a temple
      summary: The court was told that royal spirit tablets and portraits, evacuated to Ganghwado during the Japanese invasions, had been enshrined at Jeondeungsa. Sheltered inside a hill fortress, the temple was later entrusted with guarding the dynasty's annals as well.
    ja:
      title: 伝灯寺に王室の位牌を安置
      summary: 戦乱を避けて江華島に移されていた王室の位牌と肖像画を伝灯寺に安置したと、朝廷に報告がありました。山城に囲まれたこの寺は、のちに朝鮮王朝実録を守る役目も担います。
    zh-Hans:
      title: 王室神位奉安传灯寺
      summary: 朝廷接到报告，壬辰倭乱中转移到江华岛的王室神位和画像已安奉于传灯寺。这座被山城环抱的寺院，后来还承担了守护《朝鲜王朝实录》的职责。
    es:
      title: Un templo acoge las tablillas reales
      summary: Se informó a la corte de que las tablillas y retratos reales, evacuados a Ganghwado durante las invasiones japonesas, habían quedado depositados en Jeondeungsa. Protegido por una fortaleza, el templo custodió más tarde también los anales de la dinastía.
    pt:
      title: Um templo abriga as tabuletas reais
      summary: A corte foi informada de que tabuletas e retratos reais, levados a Ganghwado durante as invasões japonesas, haviam sido guardados em Jeondeungsa. Protegido por uma fortaleza, o templo mais tarde zelou também pelos anais da dinastia.
    vi:
      title: Bài vị hoàng gia nương nhờ cửa chùa
      summary: Triều đình nhận báo cáo rằng bài vị và chân dung hoàng gia sơ tán ra Ganghwado trong chiến tranh với Nhật đã được an vị tại Chùa Jeondeungsa. Nằm trong sơn thành, ngôi chùa về sau còn được giao giữ bộ thực lục của vương triều.
    th:
      title: ป้ายวิญญาณหลวงลี้ภัยในวัด
      summary: ราชสำนักได้รับรายงานว่าป้ายวิญญาณและภาพเหมือนของราชวงศ์ที่ย้ายหนีสงครามญี่ปุ่นไปเกาะคังฮวาโด ได้ประดิษฐานที่วัดชอนดึงซาแล้ว วัดในวงล้อมป้อมภูเขานี้ภายหลังยังได้รับหน้าที่รักษาพงศาวดารของราชวงศ์ด้วย
    id:
      title: Papan arwah kerajaan berlindung di kuil
      summary: Istana menerima laporan bahwa papan arwah dan potret kerajaan yang diungsikan ke Ganghwado selama invasi Jepang telah disemayamkan di Jeondeungsa. Kuil di dalam benteng bukit ini kelak juga dipercaya menjaga babad dinasti.
