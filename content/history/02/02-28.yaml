- id: 1960-daegu-student-protest
  year: 1960
  calendar: gregorian
  placeIds: [tour-2746368]
  source:
    dataset: wikidata
    reference: Q5208203
  texts:
    ko:
      title: '2·28 민주 운동'
      summary: 야당 유세에 가지 못하게 하려는 일요일 등교 지시에 맞서 대구의 고등학생들이 거리로 나섰습니다. 4·19 혁명의 첫걸음이 된 이 시위를 대구 도심의 공원이 이름으로 기억합니다.
    en:
      title: Daegu's students take to the streets
      summary: High school students in Daegu marched after being ordered to attend classes on a Sunday to keep them from an opposition rally. A park in the city centre is named after their protest, the first step towards the April Revolution.
    ja:
      title: '2・28民主運動'
      summary: 野党の演説会に行かせないための日曜登校の指示に反発し、大邱の高校生が街頭に出ました。四月革命への第一歩となったこのデモは、市中心部の公園の名に残っています。
    zh-Hans:
      title: 二二八民主运动
      summary: 当局为阻止学生参加在野党集会而下令星期日到校，大邱的高中生因此上街抗议。这场示威是四一九革命的先声，市中心的一座公园以它命名。
    es:
      title: Los estudiantes de Daegu salen a la calle
      summary: Los alumnos de secundaria de Daegu se manifestaron al obligarlos a ir a clase un domingo para alejarlos de un mitin opositor. Un parque céntrico lleva el nombre de su protesta, primer paso hacia la Revolución de Abril.
    pt:
      title: Os estudantes de Daegu vão às ruas
      summary: Secundaristas de Daegu protestaram ao serem obrigados a ir à escola num domingo para não assistir a um comício da oposição. Um parque no centro leva o nome do protesto, primeiro passo rumo à Revolução de Abril.
    vi:
      title: Học sinh Daegu xuống đường
      summary: Học sinh trung học Daegu tuần hành sau khi bị buộc đi học ngày Chủ nhật để không dự được buổi vận động của phe đối lập. Một công viên ở trung tâm mang tên cuộc biểu tình này, bước đầu dẫn tới Cách mạng Tháng Tư.
    th:
      title: นักเรียนแทกูลงถนน
      summary: นักเรียนมัธยมปลายในแทกูเดินขบวนหลังถูกสั่งให้ไปเรียนวันอาทิตย์เพื่อกันไม่ให้ไปฟังฝ่ายค้านปราศรัย สวนกลางเมืองตั้งชื่อตามการประท้วงครั้งนี้ ซึ่งเป็นก้าวแรกสู่การปฏิวัติเดือนเมษายน
    id:
      title: Pelajar Daegu turun ke jalan
      summary: Siswa sekolah menengah di Daegu berunjuk rasa setelah diwajibkan masuk pada hari Minggu agar tidak menghadiri kampanye oposisi. Sebuah taman di pusat kota dinamai menurut protes itu, langkah pertama menuju Revolusi April.
