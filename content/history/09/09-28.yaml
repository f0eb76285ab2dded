- id: 1950-seoul-recaptured
  year: 1950
  calendar: gregorian
  placeIds: [tour-130431]
  source:
    dataset: tourapi
    reference: '1829573'
  texts:
    ko:
      title: 서울 수복
      summary: 인천에 상륙한 국군과 유엔군이 치열한 시가전 끝에 석 달 만에 서울을 되찾았습니다. 전쟁기념관의 6·25전쟁실이 폐허가 된 수도로 돌아온 그날을 전합니다.
    en:
      title: Seoul is recaptured
      summary: South Korean and United Nations troops advancing from Incheon retook Seoul after fierce street fighting, ending three months of occupation. The Korean War galleries of the War Memorial tell of their return to the ruined capital.
    ja:
      title: ソウル奪還
      summary: 仁川から進んだ韓国軍と国連軍が、激しい市街戦の末、三か月ぶりにソウルを奪還しました。廃墟となった首都に戻ったその日を、戦争記念館の朝鮮戦争の展示が伝えています。
    zh-Hans:
      title: 收复首尔
      summary: 从仁川推进的韩军和联合国军经过激烈巷战，时隔三个月夺回首尔。战争纪念馆的朝鲜战争展厅讲述了他们重返这座废墟之城的经过。
    es:
      title: Reconquista de Seúl
      summary: Tropas surcoreanas y de la ONU llegadas de Incheon retomaron Seúl tras duros combates callejeros y tres meses de ocupación. Las salas que el Memorial de la Guerra dedica a la guerra de Corea narran su regreso a la capital en ruinas.
    pt:
      title: Seul é retomada
      summary: Tropas sul-coreanas e da ONU vindas de Incheon retomaram Seul após duros combates de rua e três meses de ocupação. As galerias que o Memorial da Guerra dedica à Guerra da Coreia narram a volta à capital em ruínas.
    vi:
      title: Tái chiếm Seoul
      summary: Quân Hàn Quốc và Liên Hợp Quốc từ Incheon giành lại Seoul sau các trận đánh đường phố ác liệt, chấm dứt ba tháng bị chiếm đóng. Khu trưng bày Chiến tranh Triều Tiên ở Đài tưởng niệm Chiến tranh kể lại ngày trở về thủ đô đổ nát.
    th:
      title: ยึดโซลคืน
      summary: ทหารเกาหลีใต้และสหประชาชาติที่รุกจากอินชอนยึดโซลคืนหลังรบในเมืองอย่างดุเดือด ยุติการยึดครองสามเดือน ห้องจัดแสดงสงครามเกาหลีในอนุสรณ์สถานสงครามเล่าถึงวันกลับสู่เมืองหลวงที่พังพินาศ
    id:
      title: Seoul direbut kembali
      summary: Pasukan Korea Selatan dan PBB dari Incheon merebut kembali Seoul lewat pertempuran jalanan sengit, mengakhiri tiga bulan pendudukan. Galeri tentang perang itu di Monumen Perang Korea mengisahkan kembalinya mereka ke ibu kota yang hancur.
- id: 1920-death-of-yu-gwan-sun
  year: 1920
  calendar: gregorian
  placeIds: [tour-130152, tour-125926]
  source:
    dataset: tourapi
    reference: '130495'
  texts:
    ko:
      title: 유관순, 옥중에서 순국하다
      summary: 고향 아우내 장터에서 만세 시위를 이끈 학생 유관순이 고문의 후유증으로 서대문형무소에서 열일곱에 숨졌습니다. 그가 갇혔던 여옥사가 복원되어 있고, 천안에는 추모각이 있습니다.
    en:
      title: Yu Gwan-sun dies in prison
      summary: Yu Gwan-sun, the student who led an independence rally in her home town, died at seventeen after torture in Seodaemun Prison. The women's cells there have been restored, and a shrine in Cheonan honours her.
    ja:
      title: 柳寛順が獄死
      summary: 故郷で独立万歳運動を率いた学生の柳寛順が、拷問の末に西大門刑務所で十七歳で亡くなりました。女性の獄舎が復元されており、天安には追慕閣があります。
    zh-Hans:
      title: 柳宽顺狱中殉国
      summary: 在家乡领导独立示威的学生柳宽顺遭受酷刑，死于西大门刑务所，年仅十七岁。那里的女监已经复原，天安则建有她的追慕阁。
    es:
      title: Yu Gwan-sun muere en prisión
      summary: La estudiante Yu Gwan-sun, que encabezó una marcha independentista en su pueblo, murió a los diecisiete años tras ser torturada en la prisión de Seodaemun. Allí se han restaurado las celdas de mujeres, y Cheonan le dedica un santuario.
    pt:
      title: Yu Gwan-sun morre na prisão
      summary: A estudante Yu Gwan-sun, que liderou um ato pela independência em sua terra, morreu aos dezessete anos após tortura na prisão de Seodaemun. As celas femininas foram restauradas, e Cheonan lhe dedica um santuário.
    vi:
      title: Yu Gwan-sun mất trong tù
      summary: Nữ sinh Yu Gwan-sun, người dẫn đầu cuộc biểu tình độc lập ở quê, mất ở tuổi mười bảy sau khi bị tra tấn tại nhà tù Seodaemun. Khu giam nữ đã được phục dựng, và Cheonan có đền thờ cô.
    th:
      title: ยูควันซุนเสียชีวิตในคุก
      summary: ยูควันซุน นักเรียนผู้นำการชุมนุมเรียกร้องเอกราชในบ้านเกิด เสียชีวิตในวัยสิบเจ็ดหลังถูกทรมานที่เรือนจำซอแดมุน แดนหญิงได้รับการบูรณะแล้ว และที่ชอนอันมีศาลรำลึกถึงเธอ
    id:
      title: Yu Gwan-sun wafat di penjara
      summary: Yu Gwan-sun, pelajar yang memimpin unjuk rasa kemerdekaan di kampungnya, wafat pada usia tujuh belas setelah disiksa di Penjara Seodaemun. Sel perempuan di sana telah dipugar, dan kuil di Cheonan menghormatinya.
