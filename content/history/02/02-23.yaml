- id: 1793-examination-at-hwaseong
  year: 1793
  calendar: gregorian
  lunarDate: { year: 1793, month: 1, day: 13 }
  placeIds: [tour-125555]
  source:
    dataset: annals
    reference: wva_11701013_002
  texts:
    ko:
      title: 새 도시 화성의 시험
      summary: 아버지의 묘를 찾아 수원에 온 정조가 고을 유생들을 시험하고 한 사람에게 급제를 내렸습니다. 화성이라는 새 이름을 얻은 이 도시에 인재를 모으려는 배려였고, 이듬해에는 성곽 공사가 시작되었습니다.
    en:
      title: An examination for a new city
      summary: While in Suwon to visit his father's tomb, King Jeongjo tested the local students and awarded one of them a state degree. Such favours drew people to the town he had just renamed Hwaseong, whose walls were begun the following year.
    ja:
      title: 新都市、華城での試験
      summary: 父の墓参りで水原を訪れた正祖は、地元の儒生に試験を行い、一人を科挙合格としました。華城と改名したばかりの町に人材を集めるための配慮で、翌年には城郭の工事が始まります。
    zh-Hans:
      title: 新城华城的考试
      summary: 正祖到水原为父亲扫墓时考试当地儒生，赐一人及第。这类恩典意在为刚更名为华城的城市招揽人才，第二年城墙便开工了。
    es:
      title: Un examen para una ciudad nueva
      summary: De visita en Suwon para honrar la tumba de su padre, el rey Jeongjo examinó a los estudiantes locales y concedió a uno el título estatal. Tales favores atraían gente a la villa recién rebautizada Hwaseong, cuyas murallas se iniciaron al año siguiente.
    pt:
      title: Um exame para uma cidade nova
      summary: Em Suwon para visitar o túmulo do pai, o rei Jeongjo examinou os estudantes locais e concedeu a um deles o título estatal. Favores assim atraíam gente à vila recém-batizada de Hwaseong, cujas muralhas começaram no ano seguinte.
    vi:
      title: Khoa thi cho đô thị mới
      summary: Khi đến Suwon viếng mộ cha, vua Jeongjo mở kỳ thi cho nho sinh địa phương và ban đỗ cho một người. Những ân điển ấy thu hút nhân tài về nơi vừa được đổi tên là Hwaseong, và năm sau tường thành được khởi công.
    th:
      title: การสอบเพื่อเมืองใหม่
      summary: ระหว่างเสด็จมาซูวอนเพื่อเยี่ยมสุสานพระบิดา พระเจ้าชองโจทรงจัดสอบบัณฑิตท้องถิ่นและให้คนหนึ่งสอบผ่านเป็นขุนนาง สิทธิพิเศษเช่นนี้ดึงผู้คนมาสู่เมืองที่เพิ่งได้ชื่อว่าฮวาซอง ซึ่งเริ่มสร้างกำแพงในปีถัดมา
    id:
      title: Ujian untuk kota baru
      summary: Saat berziarah ke makam ayahnya di Suwon, Raja Jeongjo menguji pelajar setempat dan meluluskan satu orang dalam ujian negara. Kemurahan seperti itu menarik orang ke kota yang baru dinamai Hwaseong, yang temboknya mulai dibangun tahun berikutnya.
