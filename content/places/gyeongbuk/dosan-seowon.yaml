id: tour-126200
region: gyeongbuk
lat: 36.727894
lng: 128.840354
address: 경상북도 안동시 도산면 도산서원길 154
importance: 3
category: history
placeType: confucian-school
designation: historic-site
era: joseon
worldHeritageId: 1498
texts:
  ko:
    name: 도산서원
    description: 천 원 지폐의 인물, 퇴계 이황이 벼슬에서 물러나 제자를 가르친 곳입니다. 그의 성리학은 조선을 넘어 일본의 학자들에게도 깊은 영향을 주었습니다. 서원은 두 부분으로 나누어 보면 좋습니다. 앞쪽의 도산서당은 그가 손수 구상한 집으로, 부엌과 방과 마루가 전부입니다. 뒤쪽의 강당과 사당은 그가 세상을 떠난 뒤 1574년에 제자들이 세웠습니다. 나오는 길에는 물 건너 둥근 단 위의 시사단을 보십시오. 그를 기려 특별 과거를 치른 일을 기념합니다.
  en:
    name: Dosan Seowon Confucian Academy
    description: Yi Hwang, the face on the thousand-won note, retired from office to teach here. Also known as Toegye, he shaped Confucian thought in Korea and influenced scholars in Japan. See the academy in two parts. The little schoolhouse in front is his own design, just a kitchen, a room and a porch. The lecture hall and shrine behind it were added by his disciples in 1574, after his death. Across the water, a pavilion on a round mound commemorates a special state examination held in his honour.
  ja:
    name: 陶山書院
    description: 千ウォン紙幣の人物、退渓こと李滉が官職を退いて弟子を教えた場所です。その朱子学は朝鮮にとどまらず、日本の学者にも深い影響を与えました。書院は二つに分けてご覧ください。手前の陶山書堂は本人が構想した建物で、台所と部屋と板の間しかありません。奥の講堂と祠堂は、没後の1574年に弟子たちが建てたものです。川向こうの丸い壇に立つ試士壇は、彼をしのんで特別な科挙が行われたことを記念しています。
  zh-Hans:
    name: 陶山书院
    description: 一千韩元纸币上的人物、号退溪的李滉，辞官之后就在这里讲学。他的理学不仅塑造了朝鲜的儒学，也深深影响了日本学者。书院可以分两部分来看：前面的陶山书堂由他亲自设计，只有厨房、居室和敞厅；后面的讲堂和祠堂是他去世后，弟子们于1574年增建的。隔水相望的圆台上立着试士坛，纪念的是一场为缅怀他而特设的科举考试。
  es:
    name: Academia confuciana Dosan Seowon
    description: 'Yi Hwang, el rostro del billete de mil wones, dejó sus cargos para enseñar aquí. Conocido también como Toegye, moldeó el confucianismo coreano e influyó en los eruditos de Japón. Vea la academia en dos partes. La pequeña escuela delantera es diseño suyo: solo cocina, cuarto y porche. El aula y el santuario de atrás los añadieron sus discípulos en 1574, tras su muerte. Al otro lado del agua, un pabellón sobre un montículo redondo recuerda un examen estatal extraordinario celebrado en su honor.'
  pt:
    name: Academia Confuciana Dosan Seowon
    description: 'Yi Hwang, o rosto da nota de mil wons, deixou os cargos públicos para ensinar aqui. Também conhecido como Toegye, moldou o confucionismo coreano e influenciou eruditos no Japão. Veja a academia em duas partes. A pequena escola da frente é projeto dele: apenas cozinha, quarto e varanda. O salão de aulas e o santuário, atrás, foram acrescentados pelos discípulos em 1574, após sua morte. Do outro lado da água, um pavilhão sobre um monte redondo lembra um exame estatal especial realizado em sua homenagem.'
  vi:
    name: Học viện Nho giáo Dosan Seowon
    description: Yi Hwang, nhân vật trên tờ một nghìn won, đã từ quan về đây dạy học. Với hiệu Toegye, ông định hình Nho học Hàn Quốc và ảnh hưởng cả đến học giả Nhật Bản. Bạn nên xem nơi này theo hai phần. Ngôi trường nhỏ phía trước do chính ông thiết kế, chỉ có bếp, một gian phòng và hiên. Giảng đường và đền thờ phía sau được học trò dựng năm 1574, sau khi ông mất. Bên kia mặt nước, nhà bia trên gò tròn ghi nhớ khoa thi đặc biệt mở để tôn vinh ông.
  th:
    name: สำนักขงจื๊อโทซานซอวอน
    description: อีฮวัง บุคคลบนธนบัตรหนึ่งพันวอน ลาออกจากราชการมาสอนศิษย์ที่นี่ เขามีนามปากกาว่าทเวกเย เป็นผู้วางแนวคิดขงจื๊อของเกาหลีและมีอิทธิพลถึงปราชญ์ญี่ปุ่น ควรชมสำนักเป็นสองส่วน เรือนเล็กด้านหน้าเขาออกแบบเอง มีเพียงครัว ห้องหนึ่งห้อง และชาน ส่วนหอบรรยายและศาลด้านหลัง ศิษย์สร้างเพิ่มใน ค.ศ. 1574 หลังเขาถึงแก่กรรม ศาลาบนเนินกลมอีกฝั่งน้ำเป็นอนุสรณ์การสอบขุนนางครั้งพิเศษที่จัดเพื่อยกย่องเขา
  id:
    name: Akademi Konfusianisme Dosan Seowon
    description: Yi Hwang, tokoh pada uang kertas seribu won, mundur dari jabatan untuk mengajar di sini. Dikenal pula sebagai Toegye, ia membentuk pemikiran Konfusianisme Korea dan memengaruhi cendekiawan Jepang. Lihatlah akademi ini dalam dua bagian. Sekolah kecil di depan adalah rancangannya sendiri, hanya dapur, kamar, dan serambi. Aula kuliah dan tempat pemujaan di belakang ditambahkan murid-muridnya pada 1574, setelah ia wafat. Di seberang air, paviliun di atas gundukan bundar memperingati ujian negara khusus untuk menghormatinya.
