- id: 1929-gwangju-student-movement
  year: 1929
  calendar: gregorian
  placeIds: [tour-129757]
  source:
    dataset: kowiki-article
    reference: 광주 학생 항일 운동
  texts:
    ko:
      title: 광주 학생 독립운동
      summary: 통학 열차에서 빚어진 한일 학생의 충돌이 광주의 거리 시위로 번졌고, 이듬해 봄까지 전국에서 오만여 명이 뒤따랐습니다. 광주학생독립운동기념회관이 그 학생들을 기립니다.
    en:
      title: Gwangju's students rise up
      summary: A clash between Korean and Japanese students on a commuter train grew into street protests against colonial rule in Gwangju. Some fifty thousand students nationwide had joined by spring, and a memorial hall in the city honours them.
    ja:
      title: 光州学生独立運動
      summary: 通学列車での日韓の生徒の衝突が、光州で植民地支配に抗議するデモに発展しました。翌春までに全国で約五万人が加わり、市内の記念館がその学生たちをたたえています。
    zh-Hans:
      title: 光州学生独立运动
      summary: 通学列车上韩日学生的冲突演变成光州街头的反殖民示威。到次年春天全国约有五万名学生响应，市内的纪念馆缅怀着他们。
    es:
      title: Se alzan los estudiantes de Gwangju
      summary: Un choque entre alumnos coreanos y japoneses en un tren derivó en protestas anticoloniales en Gwangju. Para la primavera se habían sumado unos cincuenta mil en todo el país, a quienes honra un memorial de la ciudad.
    pt:
      title: Os estudantes de Gwangju se levantam
      summary: Um conflito entre alunos coreanos e japoneses num trem virou protesto anticolonial em Gwangju. Até a primavera, cerca de cinquenta mil estudantes aderiram em todo o país, e um memorial da cidade os homenageia.
    vi:
      title: Học sinh Gwangju nổi dậy
      summary: Vụ xô xát giữa học sinh Hàn và Nhật trên tàu bùng thành biểu tình chống thực dân ở Gwangju. Đến mùa xuân, khoảng năm vạn học sinh cả nước hưởng ứng, và thành phố có nhà tưởng niệm họ.
    th:
      title: นักเรียนควังจูลุกฮือ
      summary: การปะทะระหว่างนักเรียนเกาหลีกับญี่ปุ่นบนรถไฟลุกลามเป็นการประท้วงต้านอาณานิคมในควังจู ถึงฤดูใบไม้ผลิมีนักเรียนเข้าร่วมราวห้าหมื่นคนทั่วประเทศ และเมืองนี้มีหอรำลึกถึงพวกเขา
    id:
      title: Pelajar Gwangju bangkit
      summary: Bentrokan pelajar Korea dan Jepang di kereta berkembang menjadi protes antikolonial di Gwangju. Hingga musim semi sekitar lima puluh ribu pelajar di seluruh negeri bergabung, dan gedung peringatan di kota itu menghormati mereka.
