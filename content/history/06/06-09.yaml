- id: 1987-lee-han-yeol-struck
  year: 1987
  calendar: gregorian
  placeIds: [tour-2775505, tour-126425]
  source:
    dataset: kowiki-day-page
    reference: '06-09'
  texts:
    ko:
      title: 최루탄에 쓰러진 이한열
      summary: 연세대 학생 이한열이 박종철 고문 은폐를 규탄하는 시위 도중 경찰의 최루탄에 맞아 쓰러졌고, 그 사진이 시민들을 거리로 불러냈습니다. 한 달 뒤 숨진 그는 국립5·18민주묘지 곁의 옛 묘역에 묻혔습니다.
    en:
      title: Lee Han-yeol is struck down
      summary: Student Lee Han-yeol was hit by a police tear gas canister while protesting against the cover-up of Park Jong-chul's torture, and his photograph brought crowds onto the streets. He died in July and is buried in the old graveyard beside Gwangju's May 18 National Cemetery.
    ja:
      title: 催涙弾に倒れた李韓烈
      summary: 朴鍾哲への拷問の隠蔽に抗議していた大学生の李韓烈が警察の催涙弾を受けて倒れ、その写真が市民を街頭へ向かわせました。7月に亡くなった彼は、光州の国立5・18民主墓地に隣接する旧墓域に眠っています。
    zh-Hans:
      title: 李韩烈被催泪弹击倒
      summary: 大学生李韩烈在抗议当局掩盖朴钟哲遭刑讯一事时被警方催泪弹击中，现场照片促使大批市民走上街头。他于七月去世，葬在光州国立五一八民主墓地旁的旧墓区。
    es:
      title: Lee Han-yeol cae herido
      summary: El estudiante Lee Han-yeol fue alcanzado por un bote de gas lacrimógeno al protestar por el encubrimiento de la tortura de Park Jong-chul, y su fotografía sacó a multitudes a la calle. Murió en julio y yace en el antiguo camposanto junto al Cementerio Nacional del 18 de Mayo.
    pt:
      title: Lee Han-yeol é atingido
      summary: O estudante Lee Han-yeol foi atingido por uma bomba de gás da polícia ao protestar contra o acobertamento da tortura de Park Jong-chul, e sua foto levou multidões às ruas. Morreu em julho e está no antigo cemitério ao lado do Cemitério Nacional 18 de Maio.
    vi:
      title: Lee Han-yeol trúng lựu đạn cay
      summary: Sinh viên Lee Han-yeol trúng lựu đạn cay của cảnh sát khi phản đối việc che giấu vụ tra tấn Park Jong-chul, và bức ảnh của anh kéo đông đảo người dân xuống đường. Anh mất vào tháng 7 và nằm ở khu mộ cũ cạnh Nghĩa trang Quốc gia 18 tháng 5.
    th:
      title: อีฮันยอลถูกยิงล้ม
      summary: นักศึกษาอีฮันยอลถูกกระสุนแก๊สน้ำตาของตำรวจขณะประท้วงการปกปิดคดีทรมานพัคจงชอล และภาพของเขาทำให้ผู้คนออกสู่ถนน เขาเสียชีวิตในเดือนกรกฎาคมและฝังอยู่ที่สุสานเก่าข้างสุสานแห่งชาติ 18 พฤษภาคมในควังจู
    id:
      title: Lee Han-yeol roboh
      summary: Mahasiswa Lee Han-yeol terkena tabung gas air mata polisi saat memprotes upaya menutupi kasus penyiksaan Park Jong-chul, dan fotonya menggerakkan massa ke jalan. Ia meninggal pada Juli dan dimakamkan di pekuburan lama di samping Taman Makam Nasional 18 Mei di Gwangju.
