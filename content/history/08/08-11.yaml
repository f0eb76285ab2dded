- id: 1721-sungkyunkwan-walkout
  year: 1721
  calendar: gregorian
  lunarDate: { year: 1721, month: 6, day: 19, isLeapMonth: true }
  placeIds: [tour-126517]
  source:
    dataset: annals
    reference: wta_10106119_001
  texts:
    ko:
      title: 성균관 유생들, 학교를 비우다
      summary: 성균관이 추천한 인재를 조정이 등용하지 않자 유생들이 항의의 뜻으로 학교를 비우고 나갔습니다. 공관이라 불린 이런 집단행동은 임금도 무시하기 어려운 조선식 동맹 휴학이었습니다.
    en:
      title: Students walk out of Seonggyungwan
      summary: Students emptied the national academy in protest after the personnel ministry ignored the candidates their school had recommended for office. Such walkouts from Seonggyungwan were an accepted form of dissent that even kings found hard to ignore.
    ja:
      title: 成均館の学生が一斉退去
      summary: 成均館の推薦した人材が登用されなかったことに抗議し、学生たちが学舎を空にしました。こうした集団行動は、王でさえ無視しにくい、当時認められていた抗議の方法でした。
    zh-Hans:
      title: 成均馆儒生空馆抗议
      summary: 因吏曹没有任用成均馆推荐的人选，儒生们集体离校以示抗议。这种称为空馆的罢课是当时公认的抗议方式，连国王也难以置之不理。
    es:
      title: Los estudiantes abandonan Seonggyungwan
      summary: Los alumnos vaciaron la academia nacional porque el ministerio de personal ignoró a los candidatos que la escuela había recomendado para cargos públicos. Estas huelgas de Seonggyungwan eran una protesta aceptada que ni los reyes podían desoír fácilmente.
    pt:
      title: Estudantes abandonam Seonggyungwan
      summary: Os alunos esvaziaram a academia nacional porque o ministério de pessoal ignorou os candidatos a cargos públicos recomendados pela escola. Essas greves de Seonggyungwan eram um protesto aceito que nem os reis ignoravam com facilidade.
    vi:
      title: Nho sinh Seonggyungwan bãi khóa
      summary: Nho sinh đồng loạt rời trường quốc học vì Bộ Lại không bổ dụng người do trường tiến cử. Những cuộc bãi khóa như vậy ở Seonggyungwan là cách phản đối được thừa nhận mà nhà vua cũng khó làm ngơ.
    th:
      title: นักศึกษาซองคยุนกวานผละเรียน
      summary: นักศึกษาพากันออกจากสำนักศึกษาหลวงเพื่อประท้วงที่กระทรวงฝ่ายบุคคลไม่แต่งตั้งผู้ที่สำนักเสนอชื่อ การผละเรียนเช่นนี้ของซองคยุนกวานเป็นวิธีคัดค้านอันเป็นที่ยอมรับ ซึ่งแม้กษัตริย์ก็ยากจะเพิกเฉย
    id:
      title: Pelajar Seonggyungwan mogok
      summary: Para pelajar mengosongkan akademi nasional karena kementerian kepegawaian mengabaikan calon pejabat usulan sekolah mereka. Aksi mogok di Seonggyungwan adalah bentuk protes yang diakui dan sulit diabaikan raja sekalipun.
