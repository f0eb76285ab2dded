- id: 1993-daejeon-expo-opens
  year: 1993
  calendar: gregorian
  placeIds: [tour-125994]
  source:
    dataset: kowiki-article
    reference: '1993년 세계 박람회'
  texts:
    ko:
      title: 대전 엑스포 개막
      summary: 한국에서 처음 열린 공인 세계박람회가 대전에서 문을 열어 석 달 동안 약 1,400만 명을 맞았습니다. 상징이던 한빛탑은 지금도 엑스포과학공원에 서 있습니다.
    en:
      title: Daejeon Expo opens
      summary: Korea's first officially recognised world's fair opened in Daejeon and drew about fourteen million visitors in three months. Its emblem, the slender Hanbit Tower, still stands on the grounds, now Expo Science Park.
    ja:
      title: 大田万博が開幕
      summary: 韓国初の公認の国際博覧会が大田で始まり、三か月で約1,400万人が訪れました。シンボルのハンビッ塔は、今もエキスポ科学公園に立っています。
    zh-Hans:
      title: 大田世博会开幕
      summary: 韩国首次举办的世界博览会在大田开幕，三个月接待了约1400万人次。标志性的韩光塔至今矗立在世博科学公园。
    es:
      title: Abre la Expo de Daejeon
      summary: La primera exposición internacional oficial de Corea abrió en Daejeon y recibió unos catorce millones de visitas en tres meses. Su emblema, la esbelta Torre Hanbit, sigue en el recinto, hoy Parque Científico de la Expo.
    pt:
      title: Abre a Expo de Daejeon
      summary: A primeira exposição internacional oficial da Coreia abriu em Daejeon e recebeu cerca de catorze milhões de visitas em três meses. Seu símbolo, a esguia Torre Hanbit, continua no local, hoje Parque Científico da Expo.
    vi:
      title: Khai mạc Expo Daejeon
      summary: Triển lãm thế giới chính thức đầu tiên của Hàn Quốc mở cửa ở Daejeon, đón khoảng mười bốn triệu lượt khách trong ba tháng. Biểu tượng tháp Hanbit vẫn đứng trong khuôn viên triển lãm, nay là Công viên Khoa học Expo.
    th:
      title: เปิดงานแทจอนเอ็กซ์โป
      summary: มหกรรมโลกอย่างเป็นทางการครั้งแรกของเกาหลีเปิดที่แทจอน มีผู้ชมราวสิบสี่ล้านคนในสามเดือน หอคอยฮันบิตสัญลักษณ์ของงานยังตั้งอยู่ในพื้นที่จัดงานซึ่งปัจจุบันคือสวนวิทยาศาสตร์เอ็กซ์โป
    id:
      title: Expo Daejeon dibuka
      summary: Pameran dunia resmi pertama di Korea dibuka di Daejeon dan menarik sekitar empat belas juta pengunjung dalam tiga bulan. Lambangnya, Menara Hanbit, masih berdiri di lokasi pameran yang kini menjadi Taman Sains Expo.
