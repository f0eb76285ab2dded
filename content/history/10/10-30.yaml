- id: 1929-naju-station-clash
  year: 1929
  calendar: gregorian
  placeIds: [tour-129757]
  source:
    dataset: khs
    reference: '2332400260000'
  texts:
    ko:
      title: 나주역에서 한일 학생이 충돌하다
      summary: 광주발 통학 열차가 닿은 나주역에서 일본인 학생들이 한국인 여학생을 희롱해 싸움이 벌어졌고, 경찰은 일본인 편을 들었습니다. 광주학생독립운동기념회관은 이 일이 나흘 뒤의 시위로 번진 과정을 보여 줍니다.
    en:
      title: A quarrel at Naju Station
      summary: A fight broke out when Japanese students harassed Korean schoolgirls leaving the train from Gwangju, and police sided with the Japanese. The student movement memorial in Gwangju shows how it led to mass protests four days later.
    ja:
      title: 羅州駅での衝突
      summary: 光州からの列車を降りた朝鮮人の女子生徒を日本人生徒がからかってけんかとなり、警察は日本人側に立ちました。光州の学生運動記念館は、これが四日後の大規模なデモに発展した経緯を伝えています。
    zh-Hans:
      title: 罗州站冲突
      summary: 日本学生调戏从光州乘车归来的韩国女生，引发斗殴，警察却偏袒日方。光州的学生运动纪念馆讲述了此事如何在四天后演变为大规模示威。
    es:
      title: Una pelea en la estación de Naju
      summary: Unos alumnos japoneses acosaron a colegialas coreanas que bajaban del tren de Gwangju, estalló una pelea y la policía apoyó a los japoneses. El memorial del movimiento estudiantil de Gwangju muestra cómo derivó en protestas masivas cuatro días después.
    pt:
      title: Uma briga na estação de Naju
      summary: Alunos japoneses importunaram estudantes coreanas que desciam do trem de Gwangju, houve briga e a polícia apoiou os japoneses. O memorial do movimento estudantil de Gwangju mostra como isso levou a protestos em massa quatro dias depois.
    vi:
      title: Xô xát ở ga Naju
      summary: Học sinh Nhật trêu ghẹo nữ sinh Hàn vừa xuống chuyến tàu từ Gwangju, gây ẩu đả, và cảnh sát bênh phía Nhật. Nhà tưởng niệm phong trào học sinh ở Gwangju cho thấy vụ việc dẫn tới biểu tình lớn bốn ngày sau ra sao.
    th:
      title: เหตุวิวาทที่สถานีนาจู
      summary: นักเรียนญี่ปุ่นลวนลามนักเรียนหญิงเกาหลีที่ลงรถไฟซึ่งมาจากควังจูจนเกิดการชกต่อย และตำรวจเข้าข้างฝ่ายญี่ปุ่น หอรำลึกขบวนการนักเรียนในควังจูเล่าว่าเหตุนี้กลายเป็นการประท้วงใหญ่ในสี่วันได้อย่างไร
    id:
      title: Perkelahian di Stasiun Naju
      summary: Pelajar Jepang mengganggu siswi Korea yang turun dari kereta asal Gwangju hingga terjadi perkelahian, dan polisi memihak Jepang. Gedung peringatan gerakan pelajar di Gwangju menunjukkan bagaimana hal itu memicu protes massal empat hari kemudian.
