id: tour-127454
region: seoul
lat: 37.576459
lng: 126.987142
address: 서울특별시 종로구 삼일대로 464
importance: 2
category: history
placeType: historic-house
designation: historic-site
era: joseon
closedWeekdays: [monday]
texts:
  ko:
    name: 운현궁
    description: '1863년, 이 집에서 자라던 소년이 조선의 왕 고종이 되었습니다. 실권은 아버지 흥선대원군이 쥐었고, 집도 궁이라 불릴 만큼 커졌습니다. 그는 약 10년 동안 사랑채인 노안당에서 개혁을 밀어붙이고 경복궁 중건을 지휘하며 서양과의 통상을 거부했습니다. 가운데의 노락당에서는 고종과 훗날의 명성황후가 혼례를 올렸습니다. 가장 안쪽의 이로당도 살펴보십시오. 마당을 사방으로 둘러싸 바깥 남자의 출입과 시선을 막은 여성들의 공간입니다.'
  en:
    name: Unhyeongung Royal Residence
    description: In 1863, a boy growing up in this house was chosen to be king. While young Gojong reigned, his father, Heungseon Daewongun, ruled, and the home grew grand enough to be called a palace. For about ten years he pushed reforms, rebuilt Gyeongbokgung and refused Western trade from his quarters, Noandang. In central Norakdang, Gojong married the future Empress Myeongseong. Continue to Irodang, the women's quarters, which enclose their courtyard on all four sides to keep out the eyes of men.
  ja:
    name: 雲峴宮
    description: '1863年、この家で育った少年が王に選ばれました。高宗です。実権は父の興宣大院君が握り、屋敷も宮と呼ばれるほど大きくなりました。大院君は約10年間、居室の老安堂から改革を進め、景福宮を再建し、西洋との通商を拒みました。中央の老楽堂では、高宗と後の明成皇后の婚礼が行われました。奥の二老堂もご覧ください。中庭を四方から囲み、外の男性の目を遮った女性たちの住まいです。'
  zh-Hans:
    name: 云岘宫
    description: '1863年，在这座宅院里长大的少年被选为国王，他就是高宗。实权掌握在父亲兴宣大院君手中，宅第也扩建到足以称宫的规模。约十年间，大院君在居所老安堂推行改革、主持重建景福宫，并拒绝与西方通商。居中的老乐堂是高宗与后来的明成皇后举行婚礼的地方。请再往里走到二老堂，这处女眷的住所四面围合庭院，挡住了外面男子的视线。'
  es:
    name: Residencia real Unhyeongung
    description: En 1863, un niño criado en esta casa fue elegido rey. Mientras el joven Gojong reinaba, gobernaba su padre, Heungseon Daewongun, y la vivienda creció hasta merecer el nombre de palacio. Durante unos diez años, desde sus aposentos de Noandang, impulsó reformas, reconstruyó Gyeongbokgung y rechazó el comercio con Occidente. En Norakdang, el edificio central, Gojong se casó con la futura emperatriz Myeongseong. Siga hasta Irodang, las estancias de las mujeres, que cierran su patio por los cuatro lados para evitar las miradas masculinas.
  pt:
    name: Residência real Unhyeongung
    description: Em 1863, um menino criado nesta casa foi escolhido rei. Enquanto o jovem Gojong reinava, quem governava era seu pai, Heungseon Daewongun, e a casa cresceu a ponto de ser chamada de palácio. Por cerca de dez anos, de seus aposentos no Noandang, ele impôs reformas, reconstruiu Gyeongbokgung e recusou o comércio com o Ocidente. No Norakdang, o edifício central, Gojong se casou com a futura imperatriz Myeongseong. Siga até o Irodang, a ala das mulheres, que fecha seu pátio pelos quatro lados para afastar os olhares masculinos.
  vi:
    name: Vương phủ Unhyeongung
    description: Năm 1863, một cậu bé lớn lên trong ngôi nhà này được chọn làm vua. Gojong ngồi trên ngai, nhưng cha ông là Heungseon Daewongun nắm thực quyền, và tư dinh được mở rộng đến mức gọi là cung. Suốt khoảng mười năm, từ nhà Noandang, ông thúc đẩy cải cách, dựng lại Gyeongbokgung và từ chối giao thương với phương Tây. Tại Norakdang ở giữa, Gojong thành hôn với hoàng hậu Myeongseong tương lai. Hãy đi tiếp tới Irodang, khu nhà của phụ nữ, khép kín sân trong cả bốn phía để tránh ánh mắt đàn ông.
  th:
    name: ตำหนักอุนฮยอนกุง
    description: ใน ค.ศ. 1863 เด็กชายที่เติบโตในบ้านหลังนี้ได้รับเลือกเป็นกษัตริย์ ขณะพระเจ้าโคจงครองราชย์ อำนาจอยู่กับฮึงซอนแทวอนกุนผู้เป็นบิดา และบ้านก็ขยายจนเรียกว่าวัง ราวสิบปีที่ท่านสั่งการจากเรือนโนอันดัง ทั้งผลักดันการปฏิรูป สร้างคยองบกกุงใหม่ และปฏิเสธการค้ากับตะวันตก เรือนโนรักดังตรงกลางเป็นที่อภิเษกของพระเจ้าโคจงกับผู้ที่ต่อมาคือจักรพรรดินีมยองซอง เดินต่อไปยังอีโรดัง เรือนฝ่ายหญิงที่ล้อมลานทั้งสี่ด้านให้พ้นสายตาบุรุษ
  id:
    name: Kediaman Kerajaan Unhyeongung
    description: Pada 1863, seorang anak yang tumbuh di rumah ini dipilih menjadi raja. Gojong muda bertakhta, tetapi ayahnya, Heungseon Daewongun, yang berkuasa, dan rumah ini membesar hingga disebut istana. Selama sekitar sepuluh tahun, dari Noandang, ia mendorong reformasi, membangun kembali Gyeongbokgung, dan menolak perdagangan dengan Barat. Di Norakdang, bangunan tengah, Gojong menikahi calon Permaisuri Myeongseong. Lanjutkan ke Irodang, kediaman perempuan, yang menutup halamannya dari empat sisi agar terlindung dari pandangan laki-laki.
