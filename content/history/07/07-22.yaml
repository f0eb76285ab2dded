- id: 1785-bukhansanseong-inspection
  year: 1785
  calendar: gregorian
  lunarDate: { year: 1785, month: 6, day: 17 }
  placeIds: [tour-127220]
  source:
    dataset: annals
    reference: wva_10906017_002
  texts:
    ko:
      title: 정조, 북한산성 점검 보고를 받다
      summary: 북한산성을 살피고 돌아온 어사 신기가 정조에게 그 형편을 보고했습니다. 전란 때 도성의 피난처로 삼으려고 1711년에 쌓은 이 성벽은 지금도 북한산 능선을 따라 이어집니다.
    en:
      title: An inspector reports on Bukhansanseong
      summary: Royal inspector Sin Gi reported to King Jeongjo on the state of the mountain fortress north of Seoul. Built in 1711 as a wartime refuge, its walls still run along the ridges of Bukhansan National Park.
    ja:
      title: 北漢山城の視察報告
      summary: 北漢山城を視察した御史の申耆が、その状況を正祖に報告しました。戦時の避難先として1711年に築かれた城壁は、今も北漢山国立公園の尾根に沿って続いています。
    zh-Hans:
      title: 御史奏报北汉山城情形
      summary: 巡察北汉山城的御史申耆向正祖报告了山城的状况。这座1711年为战时避难而筑的山城，城墙至今仍沿北汉山国立公园的山脊延伸。
    es:
      title: Un inspector informa sobre Bukhansanseong
      summary: El inspector real Sin Gi informó al rey Jeongjo del estado de la fortaleza de montaña al norte de Seúl. Levantadas en 1711 como refugio de guerra, sus murallas aún recorren las crestas del Parque Nacional Bukhansan.
    pt:
      title: Um inspetor relata o estado de Bukhansanseong
      summary: O inspetor real Sin Gi informou o rei Jeongjo sobre a fortaleza de montanha ao norte de Seul. Erguidas em 1711 como refúgio de guerra, suas muralhas ainda percorrem as cristas do Parque Nacional Bukhansan.
    vi:
      title: Ngự sử tâu về thành Bukhansanseong
      summary: Ngự sử Sin Gi tâu lên vua Jeongjo tình trạng tòa sơn thành phía bắc Seoul. Xây năm 1711 làm nơi lánh nạn thời chiến, tường thành nay vẫn chạy dọc các sống núi của Vườn quốc gia Bukhansan.
    th:
      title: ผู้ตรวจการรายงานเรื่องป้อมพุกฮันซันซอง
      summary: ผู้ตรวจการหลวงชินกีกราบทูลพระเจ้าชองโจถึงสภาพป้อมบนเขาทางเหนือของโซล กำแพงที่สร้างใน ค.ศ. 1711 เพื่อเป็นที่หลบภัยสงครามยังทอดไปตามสันเขาในอุทยานแห่งชาติพุกฮันซัน
    id:
      title: Laporan pemeriksaan Bukhansanseong
      summary: Inspektur kerajaan Sin Gi melaporkan keadaan benteng gunung di utara Seoul kepada Raja Jeongjo. Dibangun pada 1711 sebagai tempat berlindung saat perang, temboknya masih membentang di punggung gunung Taman Nasional Bukhansan.
