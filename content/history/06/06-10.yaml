- id: 1987-june-democracy-movement
  year: 1987
  calendar: gregorian
  placeIds: [tour-126804, tour-2775505]
  source:
    dataset: kowiki-article
    reference: '6월 민주 항쟁'
  texts:
    ko:
      title: '6월 민주 항쟁'
      summary: 고문 은폐를 규탄하고 대통령 직선제를 요구하는 시위가 전국의 도시에서 일제히 일어났습니다. 그날 밤 명동성당으로 들어간 시위대가 닷새 동안 농성하는 사이 직장인들까지 가세했습니다.
    en:
      title: The June Democracy Movement begins
      summary: Protests broke out in cities across the country, condemning police torture and demanding direct presidential elections. That night demonstrators took shelter at Myeongdong Cathedral, and during their five-day sit-in office workers came out to join the students.
    ja:
      title: '6月民主抗争が始まる'
      summary: 警察の拷問を糾弾し、大統領の直接選挙を求めるデモが、全国の都市で一斉に起こりました。その夜に明洞聖堂へ入ったデモ隊が5日間籠城するあいだに、会社員たちも加わりました。
    zh-Hans:
      title: 六月民主抗争爆发
      summary: 全国各城市同时爆发示威，谴责警方刑讯，要求直接选举总统。当晚示威者进入明洞圣堂，在五天的静坐期间，上班族也纷纷加入。
    es:
      title: Comienza el Movimiento Democrático de Junio
      summary: Estallaron protestas en ciudades de todo el país contra la tortura policial y por la elección directa del presidente. Esa noche los manifestantes se refugiaron en la Catedral de Myeongdong, y durante sus cinco días de encierro se les sumaron los oficinistas.
    pt:
      title: Começa o Movimento Democrático de Junho
      summary: Protestos eclodiram em cidades de todo o país contra a tortura policial e por eleições diretas para presidente. Naquela noite, manifestantes se abrigaram na Catedral de Myeongdong, e nos cinco dias de vigília os trabalhadores de escritório aderiram.
    vi:
      title: Phong trào Dân chủ Tháng Sáu bắt đầu
      summary: Biểu tình nổ ra ở các thành phố khắp nước, lên án cảnh sát tra tấn và đòi bầu tổng thống trực tiếp. Đêm ấy, người biểu tình vào Nhà thờ Myeongdong, và trong năm ngày cố thủ, giới văn phòng cũng xuống đường cùng sinh viên.
    th:
      title: ขบวนการประชาธิปไตยเดือนมิถุนายนเริ่มขึ้น
      summary: การประท้วงปะทุในเมืองต่าง ๆ ทั่วประเทศ ประณามการทรมานของตำรวจและเรียกร้องให้เลือกประธานาธิบดีโดยตรง คืนนั้นผู้ชุมนุมเข้าไปปักหลักที่อาสนวิหารมยองดง และตลอดห้าวันก็มีพนักงานบริษัทออกมาร่วมกับนักศึกษา
    id:
      title: Gerakan Demokrasi Juni dimulai
      summary: Protes pecah di kota-kota seluruh negeri, mengecam penyiksaan oleh polisi dan menuntut pemilihan presiden langsung. Malam itu demonstran berlindung di Katedral Myeongdong, dan selama lima hari aksi duduk mereka, pekerja kantoran ikut bergabung dengan mahasiswa.
- id: 1926-june-tenth-demonstration
  year: 1926
  calendar: gregorian
  placeIds: [tour-127642, tour-125548]
  source:
    dataset: kowiki-article
    reference: '6·10 만세 운동'
  texts:
    ko:
      title: '6·10 만세 운동'
      summary: 마지막 황제 순종의 상여가 창덕궁을 떠나던 날, 길가의 학생들이 격문을 뿌리며 독립 만세를 외쳤습니다. 서울에서만 200여 명이 붙잡혔고, 순종은 남양주 유릉에 묻혔습니다.
    en:
      title: Protest at the last emperor's funeral
      summary: As the funeral procession of Sunjong, Korea's last emperor, made its way from Changdeokgung Palace, students along the route scattered leaflets and shouted for independence. About two hundred were arrested in Seoul, and the emperor was buried at Yureung in Namyangju.
    ja:
      title: 六・一〇万歳運動
      summary: 最後の皇帝、純宗の葬列が昌徳宮を出た日、沿道の学生たちがビラをまいて独立万歳を叫びました。ソウルだけで約200人が逮捕され、純宗は南楊州の裕陵に葬られました。
    zh-Hans:
      title: 六一〇万岁运动
      summary: 末代皇帝纯宗的送葬队伍从昌德宫出发时，沿途的学生散发传单，高呼独立万岁。仅首尔就有约二百人被捕，纯宗则安葬于南杨州裕陵。
    es:
      title: Protesta en el funeral del último emperador
      summary: Mientras el cortejo fúnebre de Sunjong, último emperador de Corea, avanzaba desde el Palacio Changdeokgung, unos estudiantes lanzaron octavillas y gritaron por la independencia. Unos doscientos fueron detenidos en Seúl, y el emperador fue enterrado en Yureung, en Namyangju.
    pt:
      title: Protesto no funeral do último imperador
      summary: Enquanto o cortejo fúnebre de Sunjong, último imperador da Coreia, seguia do Palácio Changdeokgung, estudantes espalharam panfletos e gritaram pela independência. Cerca de duzentos foram presos em Seul, e o imperador foi sepultado em Yureung, em Namyangju.
    vi:
      title: Biểu tình trong tang lễ hoàng đế cuối cùng
      summary: Khi đoàn tang của Sunjong, hoàng đế cuối cùng, rời Cung điện Changdeokgung, học sinh dọc đường rải truyền đơn và hô vang đòi độc lập. Khoảng hai trăm người bị bắt ở Seoul, còn hoàng đế được an táng tại Yureung, Namyangju.
    th:
      title: การประท้วงในพิธีศพจักรพรรดิองค์สุดท้าย
      summary: ขณะขบวนพระศพซุนจง จักรพรรดิองค์สุดท้าย เคลื่อนจากพระราชวังชางด็อกกุง นักเรียนริมทางโปรยใบปลิวและตะโกนเรียกร้องเอกราช ราวสองร้อยคนถูกจับในโซล และพระศพฝังที่ยูรึงในนัมยางจู
    id:
      title: Protes pada pemakaman kaisar terakhir
      summary: Saat iringan jenazah Sunjong, kaisar terakhir Korea, bergerak dari Istana Changdeokgung, para pelajar menebar selebaran dan menyerukan kemerdekaan. Sekitar dua ratus orang ditangkap di Seoul, dan sang kaisar dimakamkan di Yureung, Namyangju.
