- id: 1895-sungkyunkwan-modern-curriculum
  year: 1895
  calendar: gregorian
  lunarDate: { year: 1895, month: 8, day: 9 }
  placeIds: [tour-126517]
  source:
    dataset: annals
    reference: wza_13208009_002
  texts:
    ko:
      title: 성균관, 근대식 학과를 두다
      summary: 과거제가 폐지된 이듬해, 성균관에 삼 년 과정의 경학과를 운영할 규칙이 반포되었습니다. 오백 년 동안 유교 경전을 읽던 이 학교의 과목에 세계사와 지리, 산술이 더해졌습니다.
    en:
      title: Seonggyungwan gets a modern curriculum
      summary: A year after the state examinations were abolished, new rules set out a three-year course at Seonggyungwan. The academy that had taught the Confucian classics for five centuries could now add world history, geography and arithmetic.
    ja:
      title: 成均館に近代的な課程
      summary: 科挙廃止の翌年、成均館に三年制の経学科を置く規則が公布されました。五百年にわたり儒教の経典を教えてきた学校に、世界史や地理、算術が加わりました。
    zh-Hans:
      title: 成均馆设立近代课程
      summary: 科举废除的次年，朝廷颁布规则，在成均馆开设三年制经学科。这所讲授儒家经典五百年的学府增添了世界史、地理和算术。
    es:
      title: Seonggyungwan moderniza sus estudios
      summary: Un año después de abolirse los exámenes de Estado, un reglamento fijó un curso de tres años en Seonggyungwan. Tras cinco siglos de clásicos confucianos, llegaron la historia universal, la geografía y la aritmética.
    pt:
      title: Seonggyungwan moderniza o currículo
      summary: Um ano após o fim dos exames de Estado, um regulamento criou um curso de três anos em Seonggyungwan. Depois de cinco séculos de clássicos confucianos, chegaram história mundial, geografia e aritmética.
    vi:
      title: Seonggyungwan có chương trình mới
      summary: Một năm sau khi bãi bỏ khoa cử, quy chế mới đặt ra khóa học ba năm ở Seonggyungwan. Ngôi trường dạy kinh điển Nho giáo suốt năm thế kỷ có thêm sử thế giới, địa lý và toán.
    th:
      title: ซองคยุนกวานใช้หลักสูตรสมัยใหม่
      summary: หนึ่งปีหลังเลิกสอบขุนนาง มีระเบียบกำหนดหลักสูตรสามปีที่ซองคยุนกวาน สำนักที่สอนคัมภีร์ขงจื๊อมาห้าร้อยปีจึงเพิ่มประวัติศาสตร์โลก ภูมิศาสตร์ และเลขคณิต
    id:
      title: Kurikulum modern di Seonggyungwan
      summary: Setahun setelah ujian negara dihapus, aturan baru menetapkan pendidikan tiga tahun di Seonggyungwan. Akademi yang lima abad mengajarkan kitab Konfusius itu menambahkan sejarah dunia, geografi, dan aritmetika.
