- id: 1919-march-first-movement
  year: 1919
  calendar: gregorian
  placeIds: [tour-129534, tour-129790]
  source:
    dataset: khs
    reference: '1331103540000'
  texts:
    ko:
      title: '3·1 운동'
      summary: 민족 대표들이 독립을 선언했고, 탑골공원에 모인 학생과 시민은 선언서 낭독을 들은 뒤 만세를 외치며 거리로 나섰습니다. 시위는 몇 달 동안 전국으로 번졌으며, 이날은 지금 국경일입니다.
    en:
      title: The March First Movement
      summary: Korean leaders declared independence from Japan, and students who heard the declaration read in Tapgol Park poured into the streets cheering for their country. Demonstrations spread across the peninsula for months, and the day is now a national holiday.
    ja:
      title: 三・一運動
      summary: 民族代表が日本からの独立を宣言し、タプコル公園で宣言書の朗読を聞いた学生や市民が万歳を叫んで街に出ました。デモは数か月にわたり全国に広がり、この日はいま韓国の祝日です。
    zh-Hans:
      title: 三一运动
      summary: 民族代表宣告脱离日本独立，在塔谷公园听完宣言的学生和市民高呼万岁，涌上街头。示威在此后数月席卷全国，这一天如今是韩国的国庆日之一。
    es:
      title: El Movimiento del Primero de Marzo
      summary: Líderes coreanos declararon la independencia de Japón, y los estudiantes que oyeron la declaración en el Parque Tapgol salieron a las calles dando vivas a su país. Las manifestaciones recorrieron la península durante meses, y la fecha es hoy fiesta nacional.
    pt:
      title: O Movimento Primeiro de Março
      summary: Líderes coreanos declararam a independência do Japão, e os estudantes que ouviram a declaração no Parque Tapgol tomaram as ruas dando vivas ao país. As manifestações percorreram a península por meses, e a data é hoje feriado nacional.
    vi:
      title: Phong trào 1 tháng 3
      summary: Các đại biểu dân tộc tuyên bố độc lập khỏi Nhật Bản, và học sinh nghe đọc tuyên ngôn ở Công viên Tapgol đã tràn ra đường hô vạn tuế. Biểu tình lan khắp bán đảo suốt nhiều tháng, và ngày này nay là quốc lễ.
    th:
      title: ขบวนการ 1 มีนาคม
      summary: ผู้นำชาวเกาหลีประกาศเอกราชจากญี่ปุ่น และนักศึกษาที่ฟังคำประกาศในสวนทัปกลก็หลั่งไหลออกสู่ถนนพร้อมเปล่งเสียงไชโย การชุมนุมลามไปทั่วคาบสมุทรนานหลายเดือน และวันนี้เป็นวันหยุดประจำชาติ
    id:
      title: Gerakan Satu Maret
      summary: Para pemimpin Korea menyatakan kemerdekaan dari Jepang, dan pelajar yang mendengar deklarasi dibacakan di Taman Tapgol membanjiri jalan sambil bersorak. Unjuk rasa meluas ke seluruh semenanjung selama berbulan-bulan, dan tanggal ini kini menjadi hari libur nasional.
