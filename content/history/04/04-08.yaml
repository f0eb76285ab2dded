- id: 1450-sejong-dies
  year: 1450
  calendar: gregorian
  lunarDate: { year: 1450, month: 2, day: 17 }
  placeIds: [tour-125573]
  source:
    dataset: annals
    reference: wda_13202017_001
  texts:
    ko:
      title: 세종 승하
      summary: 한글을 만들고 과학과 음악을 꽃피운 세종이 32년의 치세 끝에 막내아들의 집에서 세상을 떠났습니다. 그가 잠든 여주 영릉 들머리에는 그 시대의 해시계와 측우기가 재현되어 있습니다.
    en:
      title: King Sejong dies
      summary: King Sejong, who gave Korea its alphabet and fostered science and music through a reign of thirty-two years, died at his youngest son's house. Replicas of the sundials and rain gauges of his day line the approach to his tomb in Yeoju.
    ja:
      title: 世宗が死去
      summary: ハングルを作り、科学と音楽を花開かせた世宗が、32年の治世の末に末息子の邸で亡くなりました。驪州にある陵の入り口には、当時の日時計や測雨器が再現されています。
    zh-Hans:
      title: 世宗去世
      summary: 创制韩文、推动科学与音乐发展的世宗在位三十二年后，在幼子家中去世。骊州英陵的入口一带，陈列着那个时代的日晷和测雨器的复制品。
    es:
      title: Muere el rey Sejong
      summary: El rey Sejong, que dio a Corea su alfabeto e impulsó la ciencia y la música durante treinta y dos años de reinado, murió en casa de su hijo menor. Réplicas de los relojes de sol y pluviómetros de su época bordean el acceso a su tumba en Yeoju.
    pt:
      title: Morre o rei Sejong
      summary: O rei Sejong, que deu à Coreia seu alfabeto e promoveu a ciência e a música em trinta e dois anos de reinado, morreu na casa do filho caçula. Réplicas dos relógios de sol e pluviômetros de sua época ladeiam o acesso à sua tumba em Yeoju.
    vi:
      title: Vua Sejong băng hà
      summary: Vua Sejong, người tạo ra chữ Hàn và phát triển khoa học, âm nhạc suốt ba mươi hai năm trị vì, mất tại nhà con trai út. Lối vào lăng ông ở Yeoju trưng bày bản sao đồng hồ mặt trời và dụng cụ đo mưa thời ấy.
    th:
      title: พระเจ้าเซจงสวรรคต
      summary: พระเจ้าเซจงผู้ประดิษฐ์อักษรเกาหลีและส่งเสริมวิทยาศาสตร์กับดนตรีตลอดรัชกาล 32 ปี สวรรคตที่ตำหนักของพระโอรสองค์เล็ก ทางเข้าสุสานที่ยอจูมีแบบจำลองนาฬิกาแดดและเครื่องวัดน้ำฝนในสมัยของพระองค์
    id:
      title: Raja Sejong mangkat
      summary: Raja Sejong, yang memberi Korea aksaranya serta memajukan ilmu dan musik selama tiga puluh dua tahun bertakhta, mangkat di rumah putra bungsunya. Replika jam matahari dan penakar hujan zamannya berjajar di jalan masuk makamnya di Yeoju.
