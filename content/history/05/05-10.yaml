- id: 1948-first-general-election
  year: 1948
  calendar: gregorian
  placeIds: [tour-1849416, tour-126827]
  source:
    dataset: kowiki-day-page
    reference: '05-10'
  texts:
    ko:
      title: 첫 총선거
      summary: 유엔의 감시 아래 38선 이남에서 남녀 모두가 참여한 첫 총선거가 치러져 제헌 국회 의원 198명이 뽑혔습니다. 대한민국역사박물관은 이 선거에서 헌법 제정과 정부 수립으로 이어진 과정을 보여 줍니다.
    en:
      title: The first general election
      summary: Men and women south of the 38th parallel voted in Korea's first general election, choosing 198 members of a constituent assembly under United Nations observation. The National Museum of Korean Contemporary History traces how it led to a constitution and a government.
    ja:
      title: 初の総選挙
      summary: 国連の監視のもと、38度線の南で男女が参加する初の総選挙が行われ、制憲国会の議員198人が選ばれました。大韓民国歴史博物館では、憲法制定と政府樹立に至る過程をたどれます。
    zh-Hans:
      title: 首次大选
      summary: 在联合国监督下，三八线以南的男女选民参加首次大选，选出制宪国会议员一百九十八人。大韩民国历史博物馆展示了从这次选举到制定宪法、成立政府的过程。
    es:
      title: Las primeras elecciones generales
      summary: Hombres y mujeres al sur del paralelo 38 votaron en las primeras elecciones generales y eligieron, bajo observación de la ONU, a 198 diputados constituyentes. El Museo Nacional de Historia Contemporánea muestra cómo condujeron a una Constitución y un Gobierno.
    pt:
      title: A primeira eleição geral
      summary: Homens e mulheres ao sul do paralelo 38 votaram na primeira eleição geral e escolheram, sob observação da ONU, 198 constituintes. O Museu Nacional de História Contemporânea mostra como ela levou a uma Constituição e a um governo.
    vi:
      title: Cuộc tổng tuyển cử đầu tiên
      summary: Nam nữ cử tri phía nam vĩ tuyến 38 đi bầu lần đầu, chọn 198 đại biểu quốc hội lập hiến dưới sự giám sát của Liên Hợp Quốc. Bảo tàng Lịch sử Đương đại Hàn Quốc kể lại chặng đường từ đó đến hiến pháp và chính phủ.
    th:
      title: การเลือกตั้งทั่วไปครั้งแรก
      summary: ชายหญิงทางใต้ของเส้นขนานที่ 38 ลงคะแนนในการเลือกตั้งทั่วไปครั้งแรก เลือกสมาชิกสภาร่างรัฐธรรมนูญ 198 คนภายใต้การสังเกตการณ์ของสหประชาชาติ พิพิธภัณฑ์ประวัติศาสตร์ร่วมสมัยเกาหลีเล่าเส้นทางจากวันนั้นสู่รัฐธรรมนูญและรัฐบาล
    id:
      title: Pemilihan umum pertama
      summary: Laki-laki dan perempuan di selatan garis lintang 38 memberikan suara dalam pemilu pertama, memilih 198 anggota majelis konstituante di bawah pantauan PBB. Museum Nasional Sejarah Kontemporer Korea menelusuri jalannya menuju konstitusi dan pemerintahan.
