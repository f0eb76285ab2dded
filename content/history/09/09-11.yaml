- id: 1919-provisional-governments-unite
  year: 1919
  calendar: gregorian
  placeIds: [tour-129790]
  source:
    dataset: kowiki-day-page
    reference: '09-11'
  texts:
    ko:
      title: 임시정부, 하나로 합치다
      summary: 삼일운동 뒤 상하이와 연해주, 서울에서 따로 선포된 임시정부가 상하이의 한 정부로 통합되었습니다. 광복까지 중국 각지를 옮겨 다닌 그 발자취는 독립기념관에서 볼 수 있습니다.
    en:
      title: The provisional governments unite
      summary: Three rival governments proclaimed after the March First Movement, in Shanghai, Russia and Seoul, merged under one constitution in Shanghai. The Independence Hall of Korea follows that government's long journey through China until liberation.
    ja:
      title: 臨時政府が一つに
      summary: 三一運動の後に上海、沿海州、ソウルで別々に宣言された臨時政府が、一つの憲法のもと上海で統合されました。解放まで中国各地を転々としたその歩みは、独立記念館で見られます。
    zh-Hans:
      title: 临时政府实现统一
      summary: 三一运动后分别在上海、俄国滨海地区和首尔宣告成立的临时政府，在上海依据同一部宪法合而为一。独立纪念馆展示了它辗转中国各地直至光复的历程。
    es:
      title: Se unen los gobiernos provisionales
      summary: Los tres gobiernos rivales proclamados en Shanghái, Rusia y Seúl tras el Movimiento Primero de Marzo se fundieron en Shanghái bajo una sola constitución. El Salón de la Independencia sigue su largo viaje por China hasta la liberación.
    pt:
      title: Os governos provisórios se unem
      summary: Os três governos rivais proclamados em Xangai, na Rússia e em Seul após o Movimento Primeiro de Março fundiram-se em Xangai sob uma só constituição. O Salão da Independência acompanha sua longa jornada pela China até a libertação.
    vi:
      title: Hợp nhất các chính phủ lâm thời
      summary: Ba chính phủ lập ở Thượng Hải, Nga và Seoul sau Phong trào 1 tháng 3 hợp nhất tại Thượng Hải theo một hiến pháp chung. Nhà kỷ niệm Độc lập kể lại hành trình của chính phủ ấy khắp Trung Quốc đến ngày giải phóng.
    th:
      title: รัฐบาลเฉพาะกาลรวมเป็นหนึ่ง
      summary: รัฐบาลสามชุดที่ประกาศตั้งในเซี่ยงไฮ้ รัสเซีย และโซลหลังขบวนการ 1 มีนาคม รวมเป็นชุดเดียวที่เซี่ยงไฮ้ภายใต้รัฐธรรมนูญฉบับเดียวกัน หอรำลึกเอกราชเล่าการย้ายที่มั่นไปทั่วจีนจนถึงวันได้อิสรภาพ
    id:
      title: Pemerintahan sementara bersatu
      summary: Tiga pemerintahan yang dimaklumkan di Shanghai, Rusia, dan Seoul setelah Gerakan Satu Maret melebur di Shanghai di bawah satu konstitusi. Gedung Kemerdekaan menelusuri perjalanan panjangnya di Tiongkok hingga Korea merdeka.
