id: tour-129757
region: gwangju
lat: 35.140588
lng: 126.865021
address: 광주 서구 학생독립로 30
importance: 2
category: history
placeType: monument
era: colonial-period
texts:
  ko:
    name: 광주학생독립운동기념회관
    description: '1929년 10월 나주역에서 일본인 학생들이 한국인 여학생을 희롱한 일로 싸움이 벌어졌습니다. 비밀 독서회를 꾸리며 식민지 차별 교육에 맞서 온 광주 학생들은 11월 3일 거리로 나섰고, 시위는 전국 194개 학교 5만 4천여 명으로 번졌습니다. 한국은 지금도 이날을 학생독립운동기념일로 기립니다. 이곳에는 도서관과 함께 그 과정을 보여 주는 기념관이 있습니다. 전시를 본 뒤 학생들의 하나 된 뜻을 나타낸 높이 39미터의 기념탑까지 걸어가 보시기 바랍니다.'
  en:
    name: Gwangju Student Independence Movement Memorial
    description: In October 1929, a fight broke out at Naju Station after Japanese students harassed Korean schoolgirls. Gwangju's students, already organising against discriminatory colonial schooling in secret reading clubs, took to the streets on November 3. The protests spread to some 54,000 students at 194 schools, and Korea still marks the date each year. These grounds hold a library and a memorial hall that follows the story. Afterwards, walk up to the thirty-nine-metre tower, raised as a symbol of the students' united will.
  ja:
    name: 光州学生独立運動記念会館
    description: '1929年10月、羅州駅で日本人生徒が朝鮮人の女子生徒をからかったことから衝突が起きました。秘密の読書会をつくって植民地の差別教育に抗してきた光州の学生たちは、11月3日に街頭へ出ます。抗議は全国194校、約5万4000人に広がり、韓国では今もこの日を記念日としています。敷地には図書館と、運動の歩みをたどる記念館があります。展示を見たあとは、学生たちの団結を表す高さ39メートルの記念塔まで歩いてみてください。'
  zh-Hans:
    name: 光州学生独立运动纪念会馆
    description: '1929年10月，日本学生在罗州站调戏韩国女学生，引发了一场冲突。光州的学生此前已通过秘密读书会反抗殖民当局的歧视性教育，11月3日，他们走上街头。抗议扩展到全国194所学校，约5.4万名学生参加，韩国至今每年都纪念这个日子。园区内有图书馆和介绍运动始末的纪念馆。看完展览，请走到高三十九米的纪念塔前，它象征着学生们团结一致的意志。'
  es:
    name: Memorial del Movimiento Estudiantil de Independencia de Gwangju
    description: En octubre de 1929 estalló una pelea en la estación de Naju después de que alumnos japoneses acosaran a unas colegialas coreanas. Los estudiantes de Gwangju, ya organizados en clubes secretos de lectura contra la discriminatoria escuela colonial, salieron a la calle el 3 de noviembre. La protesta llegó a unos 54 000 alumnos de 194 centros, y Corea aún conmemora la fecha. El recinto reúne una biblioteca y una sala que narra los hechos. Después, acérquese a la torre de treinta y nueve metros, símbolo de su voluntad común.
  pt:
    name: Memorial do Movimento Estudantil de Independência de Gwangju
    description: Em outubro de 1929, uma briga começou na estação de Naju depois que alunos japoneses assediaram estudantes coreanas. Os jovens de Gwangju, já organizados em clubes secretos de leitura contra o ensino colonial discriminatório, saíram às ruas em 3 de novembro. Os protestos alcançaram cerca de 54 mil alunos de 194 escolas, e a Coreia ainda celebra a data. O local reúne uma biblioteca e um memorial que narra os fatos. Depois, caminhe até a torre de trinta e nove metros, símbolo da vontade comum dos estudantes.
  vi:
    name: Khu tưởng niệm Phong trào Độc lập của Học sinh Gwangju
    description: Tháng 10 năm 1929, một cuộc ẩu đả nổ ra ở ga Naju sau khi học sinh Nhật trêu ghẹo các nữ sinh Hàn. Học sinh Gwangju, vốn đã lập các hội đọc sách bí mật chống nền giáo dục thuộc địa phân biệt đối xử, xuống đường ngày 3 tháng 11. Phong trào lan tới khoảng 54.000 học sinh của 194 trường, và Hàn Quốc vẫn kỷ niệm ngày này hằng năm. Khuôn viên có thư viện và nhà tưởng niệm kể lại diễn biến. Sau đó, hãy đi lên ngọn tháp cao ba mươi chín mét, biểu tượng cho ý chí đoàn kết của họ.
  th:
    name: อนุสรณ์สถานขบวนการเอกราชนักเรียนควังจู
    description: ในเดือนตุลาคม ค.ศ. 1929 เกิดการปะทะที่สถานีนาจูหลังนักเรียนญี่ปุ่นลวนลามนักเรียนหญิงเกาหลี นักเรียนควังจูซึ่งตั้งชมรมอ่านหนังสือลับต่อต้านการศึกษาที่เลือกปฏิบัติของเจ้าอาณานิคมอยู่แล้ว จึงออกสู่ถนนในวันที่ 3 พฤศจิกายน การประท้วงลามไปถึงนักเรียนราว 54,000 คนจาก 194 โรงเรียน และเกาหลียังรำลึกถึงวันนี้ทุกปี ในบริเวณมีห้องสมุดและอาคารอนุสรณ์ที่เล่าเรื่องราว ชมแล้วลองเดินไปยังหอสูงสามสิบเก้าเมตร สัญลักษณ์แห่งความเป็นน้ำหนึ่งใจเดียวของนักเรียน
  id:
    name: Memorial Gerakan Kemerdekaan Pelajar Gwangju
    description: Pada Oktober 1929, perkelahian pecah di Stasiun Naju setelah pelajar Jepang mengganggu siswi Korea. Pelajar Gwangju, yang sudah berhimpun dalam klub baca rahasia menentang pendidikan kolonial yang diskriminatif, turun ke jalan pada 3 November. Protes meluas ke sekitar 54.000 pelajar di 194 sekolah, dan Korea masih memperingati tanggal itu setiap tahun. Kompleks ini memiliki perpustakaan dan gedung peringatan yang menuturkan kisahnya. Sesudahnya, berjalanlah ke tugu setinggi tiga puluh sembilan meter, lambang tekad bersama para pelajar.
