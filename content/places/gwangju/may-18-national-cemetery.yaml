id: tour-126425
region: gwangju
lat: 35.235766
lng: 126.939254
address: 광주 북구 민주로 200
importance: 3
category: history
placeType: monument
era: modern
texts:
  ko:
    name: 국립5·18민주묘지
    description: '1980년 5월, 광주 시민들은 군부의 권력 장악에 맞서 열흘 동안 저항했고 많은 사람이 계엄군에게 목숨을 잃었습니다. 희생자들은 가까운 망월동 묘역에 서둘러 묻혔다가 1997년 이곳으로 옮겨졌습니다. 높이 40미터의 추모탑은 두 기둥이 새 생명을 뜻하는 알 모양 조형물을 감싼 모습입니다. 그 뒤로 늘어선 묘마다 사진이 놓여 있고, 교복 입은 학생의 얼굴도 보입니다. 추모관에서 그날의 기록을 살핀 뒤 옛 묘역까지 조용히 걸어 보시기 바랍니다.'
  en:
    name: May 18th National Cemetery
    description: In May 1980, the people of Gwangju resisted a military takeover for ten days, and many were killed by martial law troops. Hastily buried at nearby Mangwol-dong, the victims were moved here in 1997. The two pillars of the forty-metre memorial tower cradle an egg-shaped form that stands for new life. Behind it, photographs accompany the graves, some showing students in school uniform. The memorial hall sets out what happened, and a short, quiet walk leads to the original burial ground.
  ja:
    name: 国立5・18民主墓地
    description: '1980年5月、光州の市民は軍部の権力掌握に十日間抵抗し、多くの人が戒厳軍に命を奪われました。犠牲者は近くの望月洞に慌ただしく埋葬され、1997年にここへ移されました。高さ40メートルの追慕塔は、二本の柱が新しい命を表す卵形の造形を包んでいます。その後ろに並ぶ墓には写真が添えられ、制服姿の生徒の顔も見えます。追慕館では当時の経緯をたどることができ、静かな道を少し歩くと元の墓域に着きます。'
  zh-Hans:
    name: 国立5·18民主墓地
    description: '1980年5月，光州市民为反抗军方夺权抗争了十天，许多人死于戒严军之手。遇难者起初被草草埋葬在附近的望月洞，1997年才迁葬于此。追慕塔高四十米，两根立柱合捧着一个象征新生的卵形雕塑。塔后的一座座坟墓旁摆放着遗照，其中有身穿校服的学生。追慕馆介绍了事件的经过，再静静走上一小段路，便可到达原来的墓区。'
  es:
    name: Cementerio Nacional del 18 de Mayo
    description: En mayo de 1980, la población de Gwangju resistió diez días la toma del poder por los militares, y muchos murieron a manos de las tropas de la ley marcial. Enterradas con prisa en el cercano Mangwol-dong, las víctimas fueron trasladadas aquí en 1997. Los dos pilares de la torre, de cuarenta metros, abrazan una forma ovalada que simboliza la nueva vida. Detrás, hay fotografías junto a las tumbas, algunas de escolares con uniforme. La sala conmemorativa explica lo ocurrido, y un breve paseo lleva al cementerio original.
  pt:
    name: Cemitério Nacional 18 de Maio
    description: Em maio de 1980, a população de Gwangju resistiu por dez dias à tomada do poder pelos militares, e muitos foram mortos pelas tropas da lei marcial. Enterradas às pressas no vizinho Mangwol-dong, as vítimas foram trazidas para cá em 1997. Os dois pilares da torre de quarenta metros amparam uma forma oval que simboliza a nova vida. Atrás dela, fotografias acompanham os túmulos, algumas de estudantes de uniforme. O memorial explica o que aconteceu, e uma caminhada curta e silenciosa leva ao cemitério original.
  vi:
    name: Nghĩa trang Quốc gia 18 tháng 5
    description: Tháng 5 năm 1980, người dân Gwangju chống lại việc quân đội chiếm quyền suốt mười ngày, và nhiều người bị quân thiết quân luật sát hại. Các nạn nhân bị chôn vội ở Mangwol-dong gần đây, đến năm 1997 mới được cải táng về nơi này. Hai trụ của tháp tưởng niệm cao bốn mươi mét ôm lấy một khối hình trứng tượng trưng cho sự sống mới. Phía sau, bên các ngôi mộ có di ảnh, trong đó có những học sinh mặc đồng phục. Nhà tưởng niệm thuật lại diễn biến, và một lối đi ngắn, tĩnh lặng dẫn đến khu mộ cũ.
  th:
    name: สุสานแห่งชาติ 18 พฤษภาคม
    description: ในเดือนพฤษภาคม ค.ศ. 1980 ชาวควังจูต่อต้านการยึดอำนาจของทหารนานสิบวัน และหลายคนถูกกองกำลังกฎอัยการศึกสังหาร ผู้เสียชีวิตถูกฝังอย่างเร่งรีบที่มังวอลดงซึ่งอยู่ใกล้กัน ก่อนย้ายมาที่นี่ใน ค.ศ. 1997 เสาคู่ของหออนุสรณ์สูงสี่สิบเมตรโอบประติมากรรมรูปไข่ที่สื่อถึงชีวิตใหม่ ด้านหลังเป็นหลุมศพที่มีภาพถ่ายวางเคียง บางภาพเป็นนักเรียนในเครื่องแบบ อาคารอนุสรณ์เล่าลำดับเหตุการณ์ไว้ และมีทางเดินสั้นอันเงียบสงบไปยังสุสานเดิม
  id:
    name: Taman Makam Nasional 18 Mei
    description: Pada Mei 1980, warga Gwangju melawan pengambilalihan kekuasaan oleh militer selama sepuluh hari, dan banyak yang dibunuh pasukan darurat militer. Para korban dikubur tergesa-gesa di Mangwol-dong di dekat sini, lalu dipindahkan kemari pada 1997. Dua pilar tugu setinggi empat puluh meter merengkuh bentuk telur yang melambangkan kehidupan baru. Di belakangnya, foto mendampingi makam-makam, sebagian memperlihatkan pelajar berseragam. Gedung peringatan menjelaskan jalannya peristiwa, dan jalan setapak pendek yang hening menuju pemakaman asalnya.
