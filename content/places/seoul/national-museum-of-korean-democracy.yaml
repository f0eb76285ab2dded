id: tour-2775505
region: seoul
lat: 37.540979
lng: 126.972034
address: 서울특별시 용산구 한강대로71길 37
importance: 2
category: history
placeType: museum
era: modern
texts:
  ko:
    name: 민주화운동기념관
    description: 남영역 옆의 이 검은 벽돌 건물은 1976년 건축가 김수근의 설계로 지은 경찰의 대공분실이었습니다. 군사 정권 시절 민주화 운동가와 무고한 시민들이 이곳에서 고문을 당했고, 1987년 1월 대학생 박종철이 숨진 일은 그해 6월 민주 항쟁으로 이어졌습니다. 밖에서 5층의 유난히 좁은 창들을 올려다보십시오. 조사실이 있던 층입니다. 보존된 방들을 본 뒤 옆의 새 전시관으로 가면 시민들이 민주주의를 이루어 낸 과정을 만날 수 있습니다.
  en:
    name: National Museum of Korean Democracy
    description: This dark brick building beside Namyeong Station was designed by Kim Swoo-geun in 1976 as a police anti-communist interrogation centre. Under military rule, activists and innocent citizens were tortured here, and the death of the student Park Jong-chul in January 1987 led to that June's mass protests. From outside, look up at the strikingly narrow windows of the fifth floor, where the interrogation rooms were. After seeing the preserved rooms, continue to the new wing, which tells how Koreans won their democracy.
  ja:
    name: 民主化運動記念館
    description: 南営駅のそばの黒いれんがの建物は、1976年に金寿根の設計で建てられた警察の対共捜査施設でした。軍事政権下では民主化運動家や罪のない市民がここで拷問を受け、1987年1月に大学生の朴鍾哲が亡くなったことが、同年の6月民主抗争につながりました。外から5階の際立って細い窓を見上げてみてください。取調室があった階です。保存された部屋を見たあと隣の新館へ進むと、市民が民主主義を勝ち取るまでの歩みをたどれます。
  zh-Hans:
    name: 民主化运动纪念馆
    description: 南营站旁的这座黑砖楼由金寿根设计，建于1976年，原是警方的反共侦讯机构。军事政权时期，民主人士和无辜市民在此遭受酷刑，1987年1月大学生朴钟哲之死更引发了当年的六月民主抗争。请从外面抬头看五楼那些格外狭窄的窗户，审讯室就在那一层。看过保留下来的房间后，可以到旁边的新馆了解韩国民众争取民主的历程。
  es:
    name: Museo Nacional de la Democracia Coreana
    description: Este edificio de ladrillo oscuro junto a la estación de Namyeong fue diseñado por Kim Swoo-geun en 1976 como centro policial de interrogatorios anticomunistas. Bajo el régimen militar se torturó aquí a activistas y ciudadanos inocentes, y la muerte del estudiante Park Jong-chul en enero de 1987 desembocó en las protestas de junio. Desde fuera, mire las ventanas estrechísimas del quinto piso, donde estaban las salas de interrogatorio. Tras verlas, pase al edificio nuevo, que cuenta cómo los coreanos conquistaron su democracia.
  pt:
    name: Museu Nacional da Democracia Coreana
    description: Este prédio de tijolos escuros ao lado da estação Namyeong foi projetado por Kim Swoo-geun em 1976 como centro policial de interrogatórios anticomunistas. No regime militar, ativistas e cidadãos inocentes foram torturados aqui, e a morte do estudante Park Jong-chul, em janeiro de 1987, levou aos protestos de junho. Do lado de fora, observe as janelas estreitíssimas do quinto andar, onde ficavam as salas de interrogatório. Depois de vê-las, siga para a ala nova, que conta como os coreanos conquistaram a democracia.
  vi:
    name: Nhà tưởng niệm Phong trào Dân chủ
    description: Tòa nhà gạch đen cạnh ga Namyeong này do Kim Swoo-geun thiết kế năm 1976 làm cơ sở thẩm vấn an ninh của cảnh sát. Dưới chế độ quân sự, các nhà hoạt động và dân thường vô tội bị tra tấn tại đây, và cái chết của sinh viên Park Jong-chul tháng 1 năm 1987 đã dẫn đến làn sóng biểu tình tháng 6. Từ bên ngoài, hãy nhìn lên những ô cửa hẹp khác thường ở tầng năm, nơi có các phòng hỏi cung. Xem xong, hãy sang tòa nhà mới để biết người Hàn đã giành được dân chủ ra sao.
  th:
    name: หออนุสรณ์ขบวนการประชาธิปไตย
    description: อาคารอิฐสีเข้มข้างสถานีนัมยองนี้ คิมซูกึนออกแบบเมื่อ ค.ศ. 1976 ให้เป็นศูนย์สอบสวนคดีคอมมิวนิสต์ของตำรวจ ในยุครัฐบาลทหาร นักเคลื่อนไหวและประชาชนผู้บริสุทธิ์ถูกทรมานที่นี่ และการเสียชีวิตของนักศึกษาพัคจงชอลในเดือนมกราคม ค.ศ. 1987 นำไปสู่การประท้วงใหญ่เดือนมิถุนายน จากด้านนอกลองมองหน้าต่างที่แคบผิดปกติของชั้นห้าซึ่งเป็นห้องสอบสวน เมื่อชมห้องที่อนุรักษ์ไว้แล้ว ไปต่อที่อาคารใหม่ซึ่งเล่าว่าชาวเกาหลีได้ประชาธิปไตยมาอย่างไร
  id:
    name: Museum Nasional Demokrasi Korea
    description: Gedung bata gelap di samping Stasiun Namyeong ini dirancang Kim Swoo-geun pada 1976 sebagai pusat interogasi antikomunis kepolisian. Pada masa rezim militer, aktivis dan warga tak bersalah disiksa di sini, dan kematian mahasiswa Park Jong-chul pada Januari 1987 memicu protes besar bulan Juni. Dari luar, lihatlah jendela-jendela yang sangat sempit di lantai lima, tempat ruang interogasi. Setelah melihat ruangan yang dilestarikan, lanjutkan ke gedung baru yang menuturkan cara rakyat Korea meraih demokrasi.
