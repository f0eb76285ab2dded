- id: 1979-busan-masan-protests
  year: 1979
  calendar: gregorian
  placeIds: [tour-1957694]
  source:
    dataset: kowiki-article
    reference: 부마 민주 항쟁
  texts:
    ko:
      title: 부마 민주 항쟁
      summary: 부산대학교 학생들이 유신 철폐를 외치며 시작한 시위가 이틀 뒤 마산으로 번졌습니다. 첫날 저녁 남포동과 광복동 거리에서는 상인과 회사원들까지 대열에 합류했습니다.
    en:
      title: The Busan and Masan protests begin
      summary: Students in Busan marched against Park Chung-hee's authoritarian rule, and the protests spread to Masan two days later. That first evening, shopkeepers and office workers joined the crowds in the downtown streets of Nampo-dong and Gwangbok-dong.
    ja:
      title: 釜馬民主抗争
      summary: 釜山の学生が朴正熙の強権体制に抗議して立ち上がり、デモは二日後に馬山へ広がりました。初日の夕方には、南浦洞や光復洞の通りで商人や会社員も加わりました。
    zh-Hans:
      title: 釜马民主抗争
      summary: 釜山学生上街反对朴正熙的威权统治，两天后示威蔓延到马山。首日傍晚，商贩和上班族也在南浦洞、光复洞街头加入了队伍。
    es:
      title: Empiezan las protestas de Busan y Masan
      summary: Los estudiantes de Busan marcharon contra el régimen de Park Chung-hee, y la protesta llegó a Masan dos días después. Esa primera tarde se sumaron comerciantes y oficinistas en Nampo-dong y Gwangbok-dong.
    pt:
      title: Começam os protestos de Busan e Masan
      summary: Estudantes de Busan marcharam contra o regime de Park Chung-hee, e o protesto chegou a Masan dois dias depois. Na primeira noite, comerciantes e funcionários aderiram nas ruas de Nampo-dong e Gwangbok-dong.
    vi:
      title: Phong trào dân chủ Busan và Masan
      summary: Sinh viên Busan xuống đường phản đối chế độ Park Chung-hee, hai ngày sau phong trào lan tới Masan. Ngay tối đầu tiên, tiểu thương và viên chức đã nhập đoàn ở Nampo-dong và Gwangbok-dong.
    th:
      title: การประท้วงปูซานและมาซันเริ่มขึ้น
      summary: นักศึกษาปูซานเดินขบวนต้านระบอบพักจองฮี และลามไปมาซันในสองวัน ค่ำวันแรก พ่อค้าและพนักงานบริษัทเข้าร่วมบนถนนย่านนัมโพดงและควังบกดง
    id:
      title: Protes Busan dan Masan dimulai
      summary: Mahasiswa Busan berunjuk rasa menentang rezim Park Chung-hee, dan aksi meluas ke Masan dua hari kemudian. Pada malam pertama, pedagang dan pegawai bergabung di jalanan Nampo-dong dan Gwangbok-dong.
