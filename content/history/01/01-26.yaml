- id: 1962-princess-deokhye-returns
  year: 1962
  calendar: gregorian
  placeIds: [tour-127642, tour-125548]
  source:
    dataset: kowiki-day-page
    reference: '01-26'
  texts:
    ko:
      title: 덕혜옹주 귀국
      summary: 어린 나이에 일본으로 보내졌던 고종의 딸 덕혜옹주가 37년 만에 고국으로 돌아왔습니다. 옹주는 창덕궁 낙선재 권역에서 여생을 보내고 남양주의 아버지 능 가까이에 묻혔습니다.
    en:
      title: Princess Deokhye comes home
      summary: Princess Deokhye, Emperor Gojong's daughter, returned to live in Korea 37 years after she was sent to Japan as a child. She spent her last years at Nakseonjae in Changdeokgung Palace and is buried near her father in Namyangju.
    ja:
      title: 徳恵翁主が帰国
      summary: 幼くして日本へ送られた高宗の娘、徳恵翁主が37年を経て祖国に戻りました。晩年は昌徳宮の楽善斎で過ごし、南楊州にある父の陵の近くに葬られています。
    zh-Hans:
      title: 德惠翁主归国
      summary: 高宗之女德惠翁主幼年被送往日本，三十七年后终于回国定居。她在昌德宫乐善斋度过余生，死后葬在南杨州父亲的陵墓附近。
    es:
      title: Regresa la princesa Deokhye
      summary: La princesa Deokhye, hija del emperador Gojong, volvió a Corea 37 años después de ser enviada de niña a Japón. Pasó sus últimos años en Nakseonjae, en el Palacio Changdeokgung, y está enterrada cerca de su padre en Namyangju.
    pt:
      title: A princesa Deokhye volta para casa
      summary: A princesa Deokhye, filha do imperador Gojong, voltou à Coreia 37 anos depois de ser enviada ainda menina ao Japão. Viveu os últimos anos em Nakseonjae, no Palácio Changdeokgung, e está sepultada perto do pai, em Namyangju.
    vi:
      title: Công chúa Deokhye hồi hương
      summary: Công chúa Deokhye, con gái Hoàng đế Gojong, trở về quê hương sau 37 năm kể từ khi bị đưa sang Nhật lúc nhỏ. Bà sống những năm cuối đời ở Nakseonjae trong Cung điện Changdeokgung và được an táng gần lăng cha tại Namyangju.
    th:
      title: เจ้าหญิงท็อกฮเยเสด็จกลับ
      summary: เจ้าหญิงท็อกฮเย พระธิดาของจักรพรรดิโคจง เสด็จกลับมาประทับในเกาหลีหลังถูกส่งไปญี่ปุ่นตั้งแต่ทรงพระเยาว์เมื่อ 37 ปีก่อน พระองค์ใช้บั้นปลายที่ตำหนักนักซอนแจในพระราชวังชางด็อกกุง และพระศพฝังอยู่ใกล้พระบิดาที่นัมยางจู
    id:
      title: Putri Deokhye pulang
      summary: Putri Deokhye, anak Kaisar Gojong, kembali ke Korea 37 tahun setelah dikirim ke Jepang semasa kecil. Ia menghabiskan hari tuanya di Nakseonjae, Istana Changdeokgung, dan dimakamkan dekat ayahnya di Namyangju.
