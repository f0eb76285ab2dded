- id: 1979-busan-masan-protests
  year: 1979
  calendar: gregorian
  placeIds: [tour-1849416]
  source:
    dataset: kowiki-article
    reference: 부마 민주 항쟁
  texts:
    ko:
      title: 부마 민주 항쟁
      summary: 부산대학교 학생들이 유신 철폐를 외치며 시작한 시위가 이틀 뒤 마산으로 번졌습니다. 시민들까지 합세해 유신 체제를 흔든 이 항쟁을 비롯한 민주화의 과정은 대한민국역사박물관에서 살펴볼 수 있습니다.
    en:
      title: The Busan and Masan protests begin
      summary: Students in Busan marched against Park Chung-hee's authoritarian rule, and the protests spread to Masan two days later. Joined by ordinary citizens, they became a milestone in the democracy movement traced at the National Museum of Korean Contemporary History.
    ja:
      title: 釜馬民主抗争
      summary: 釜山の学生が朴正熙の強権体制に抗議して立ち上がり、デモは二日後に馬山へ広がりました。市民も加わったこの抗争をはじめとする民主化の歩みは、大韓民国歴史博物館でたどれます。
    zh-Hans:
      title: 釜马民主抗争
      summary: 釜山学生上街反对朴正熙的威权统治，两天后示威蔓延到马山。市民纷纷加入，使这场抗争成为民主化进程的里程碑，这一进程可在大韩民国历史博物馆了解。
    es:
      title: Empiezan las protestas de Busan y Masan
      summary: Los estudiantes de Busan marcharon contra el régimen autoritario de Park Chung-hee, y la protesta llegó a Masan dos días después. Con el apoyo de los vecinos, fue un hito del movimiento democrático que recorre el Museo Nacional de Historia Contemporánea de Corea.
    pt:
      title: Começam os protestos de Busan e Masan
      summary: Estudantes de Busan marcharam contra o regime autoritário de Park Chung-hee, e o protesto chegou a Masan dois dias depois. Com a adesão dos moradores, foi um marco do movimento democrático apresentado no Museu Nacional de História Contemporânea da Coreia.
    vi:
      title: Phong trào dân chủ Busan và Masan
      summary: Sinh viên Busan xuống đường phản đối chế độ chuyên chế của Park Chung-hee, hai ngày sau phong trào lan tới Masan. Được người dân hưởng ứng, đây là một cột mốc của tiến trình dân chủ hóa mà Bảo tàng Lịch sử Đương đại Quốc gia Hàn Quốc giới thiệu.
    th:
      title: การประท้วงปูซานและมาซันเริ่มขึ้น
      summary: นักศึกษาปูซานเดินขบวนต้านระบอบอำนาจนิยมของพักจองฮี และลามไปมาซันในสองวัน เมื่อประชาชนเข้าร่วม การประท้วงนี้จึงเป็นหมุดหมายของขบวนการประชาธิปไตย ซึ่งติดตามเรื่องราวได้ที่พิพิธภัณฑ์ประวัติศาสตร์ร่วมสมัยแห่งชาติเกาหลี
    id:
      title: Protes Busan dan Masan dimulai
      summary: Mahasiswa Busan berunjuk rasa menentang rezim otoriter Park Chung-hee, dan aksi meluas ke Masan dua hari kemudian. Dengan dukungan warga, aksi ini menjadi tonggak gerakan demokrasi yang dikisahkan di Museum Nasional Sejarah Kontemporer Korea.
