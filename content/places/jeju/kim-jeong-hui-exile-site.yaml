id: tour-127520
region: jeju
lat: 33.249935
lng: 126.278322
address: 제주특별자치도 서귀포시 대정읍 추사로 44
importance: 2
category: history
placeType: historic-house
designation: historic-site
era: joseon
texts:
  ko:
    name: 김정희 유배지
    description: 명문가에서 태어나 높은 벼슬을 지낸 추사 김정희는 1840년 정쟁에 휘말려 이 바람 센 마을로 유배되었습니다. 가시 울타리 안에서 보낸 여덟 해 남짓 동안 그는 섬의 젊은이들을 가르치고, 힘차고 파격적인 자신만의 글씨를 다듬었습니다. 변함없이 책을 보내 준 제자에게 그려 준 세한도도 이때의 작품입니다. 그가 머물던 초가는 1948년에 불타 1984년에 다시 지었습니다. 곁에 선 전시관의 둥근 창과 소박한 지붕은 세한도 속의 집을 닮았습니다.
  en:
    name: Kim Jeong-hui's Place of Exile
    description: Born to privilege, the scholar Kim Jeong-hui fell victim to court rivalry in 1840 and was banished to this windy village. During more than eight years behind a thorn hedge, he taught local students and refined his bold, unconventional calligraphy. Here he also painted Sehando, a spare winter scene, for a pupil who never stopped sending books. The thatched house burned in 1948 and was rebuilt in 1984. Notice how the gallery next door, with its round window, echoes the hut in that painting.
  ja:
    name: 金正喜流配地
    description: 名門に生まれた学者の金正喜は、1840年に政争に巻き込まれ、この風の強い村へ流されました。いばらの垣に囲まれた八年余りの間、島の若者を教えながら、力強く型破りな独自の書を磨きます。変わらず本を送り続けた弟子のために描いた歳寒図も、この時期の作品です。暮らした草ぶきの家は1948年に焼け、1984年に再建されました。隣の展示館は丸い窓が特徴で、歳寒図に描かれた家を思わせます。
  zh-Hans:
    name: 金正喜流放地
    description: 出身名门的学者金正喜在1840年卷入政争，被流放到这个多风的村庄。在荆棘围篱中度过的八年多期间，他教授岛上的年轻人，并锤炼出雄健奇崛的独特书风。《岁寒图》也作于此时，是画给一位始终为他寄书的弟子的。他住过的茅屋1948年被烧毁，1984年重建。请留意旁边开着圆窗的展馆，它的样子正像画中的小屋。
  es:
    name: Lugar de exilio de Kim Jeong-hui
    description: Nacido en una familia ilustre, el erudito Kim Jeong-hui cayó víctima de las rivalidades de la corte en 1840 y fue desterrado a esta aldea ventosa. En más de ocho años tras un seto de espinos, enseñó a jóvenes de la isla y depuró su caligrafía audaz y singular. Aquí pintó también Sehando, un sobrio paisaje invernal, para un discípulo que nunca dejó de enviarle libros. La casa de paja ardió en 1948 y se reconstruyó en 1984. La galería vecina, con su ventana redonda, evoca la cabaña del cuadro.
  pt:
    name: Local de exílio de Kim Jeong-hui
    description: Nascido em família ilustre, o erudito Kim Jeong-hui foi vítima de rivalidades da corte em 1840 e acabou banido para esta aldeia ventosa. Em mais de oito anos atrás de uma cerca de espinhos, ensinou jovens da ilha e apurou sua caligrafia ousada e singular. Aqui pintou também Sehando, sóbria paisagem de inverno, para um discípulo que nunca deixou de lhe enviar livros. A casa de palha queimou em 1948 e foi refeita em 1984. A galeria vizinha, com sua janela redonda, lembra a cabana da pintura.
  vi:
    name: Nơi lưu đày của Kim Jeong-hui
    description: Xuất thân danh gia, học giả Kim Jeong-hui vướng vào tranh chấp triều chính năm 1840 và bị đày tới ngôi làng lộng gió này. Hơn tám năm sau hàng rào gai, ông dạy học cho thanh niên trên đảo và trau dồi lối thư pháp mạnh mẽ, phá cách. Cũng tại đây ông vẽ Sehando, bức tranh mùa đông đạm bạc, tặng người học trò vẫn đều đặn gửi sách. Căn nhà tranh cháy năm 1948 và được dựng lại năm 1984. Hãy để ý nhà trưng bày bên cạnh có ô cửa tròn giống căn nhà trong tranh.
  th:
    name: ที่พำนักยามเนรเทศของคิมจองฮี
    description: ปราชญ์คิมจองฮีเกิดในตระกูลสูง แต่ตกเป็นเหยื่อการชิงอำนาจในราชสำนักเมื่อ ค.ศ. 1840 และถูกเนรเทศมายังหมู่บ้านลมแรงแห่งนี้ ตลอดกว่าแปดปีหลังรั้วหนาม เขาสอนหนังสือคนหนุ่มบนเกาะและขัดเกลาลายพู่กันอันทรงพลังแหวกขนบ ที่นี่เขายังวาดเซฮันโด ภาพฤดูหนาวอันเรียบง่าย มอบแก่ศิษย์ที่ส่งหนังสือมาให้ไม่เคยขาด บ้านมุงหญ้าถูกไฟไหม้ใน ค.ศ. 1948 และสร้างใหม่ใน ค.ศ. 1984 ลองสังเกตหอจัดแสดงข้างกันที่มีหน้าต่างกลมเหมือนกระท่อมในภาพ
  id:
    name: Tempat Pengasingan Kim Jeong-hui
    description: Lahir dari keluarga terpandang, cendekiawan Kim Jeong-hui menjadi korban persaingan istana pada 1840 dan dibuang ke desa berangin ini. Selama lebih dari delapan tahun di balik pagar berduri, ia mengajar pemuda setempat dan mengasah kaligrafinya yang berani dan tak lazim. Di sini pula ia melukis Sehando, pemandangan musim dingin yang bersahaja, untuk murid yang tak henti mengiriminya buku. Rumah jeraminya terbakar pada 1948 dan dibangun ulang pada 1984. Perhatikan galeri di sebelahnya, yang jendela bundarnya meniru pondok dalam lukisan itu.
