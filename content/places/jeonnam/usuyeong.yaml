id: tour-126313
region: jeonnam
lat: 34.572649
lng: 126.310144
address: 전남 해남군 문내면 관광레저로 12
importance: 3
category: history
placeType: historic-site
era: joseon
petPolicy: partial
texts:
  ko:
    name: 우수영관광지
    description: 발아래 좁은 바다는 물살 소리가 울음 같다 하여 울돌목, 곧 명량이라 부릅니다. 1597년 가을, 조선 수군이 거의 궤멸된 뒤 이순신은 남은 배 열세 척으로 이곳에서 130여 척의 일본 함대를 막았습니다. 좁은 물목과 방향을 바꾸는 조류를 이용한 승리로 일본군의 서해 진출이 좌절되었습니다. 공원의 이름은 가까이 있던 수군 본영에서 왔습니다. 함께 싸운 의병과 병사들의 조각상을 지나 진도대교 곁에 서면, 물이 빠를 때 소용돌이가 보입니다.
  en:
    name: Usuyeong Myeongnyang Battle Park
    description: The narrow channel below is Myeongnyang, the roaring strait, named for the noise of its tides. In autumn 1597, after the Joseon navy had been almost destroyed, Admiral Yi Sun-sin faced more than 130 Japanese ships here with just thirteen. Using the bottleneck and the reversing current, he blocked their advance into the Yellow Sea. The park is named after the naval headquarters that stood nearby. Pass the statues of soldiers and volunteers, then watch beside Jindo Bridge for whirlpools when the tide runs hard.
  ja:
    name: 右水営観光地
    description: 眼下の狭い海は、潮の音が鳴り響くことから鳴梁と呼ばれます。1597年の秋、朝鮮水軍がほぼ壊滅したあと、李舜臣は残る13隻でここに130隻余りの日本の艦隊を迎え撃ちました。狭い水路と向きを変える潮流を生かして勝利し、黄海への進出を阻んだのです。公園の名は、近くにあった水軍の本営に由来します。ともに戦った義兵や兵士の像を過ぎて珍島大橋のそばに立つと、潮の速い時間には渦が見えます。
  zh-Hans:
    name: 右水营旅游区
    description: 脚下这道狭窄的海峡因潮声如吼而得名鸣梁。1597年秋，朝鲜水军几近覆没，李舜臣仅凭剩下的十三艘战船，在此迎战一百三十多艘日本战船。他利用狭窄的水道和转向的潮流取胜，阻止了日军进入黄海。公园的名字来自昔日设在附近的水军大营。走过并肩作战的义兵和官兵的雕像，站到珍岛大桥旁，潮水湍急时便能看到一个个漩涡。
  es:
    name: Parque de la Batalla de Myeongnyang en Usuyeong
    description: El angosto canal de abajo es Myeongnyang, el estrecho que ruge, llamado así por el ruido de sus mareas. En otoño de 1597, con la armada de Joseon casi destruida, el almirante Yi Sun-sin se enfrentó aquí con trece barcos a más de 130 japoneses. Aprovechando la angostura y el cambio de corriente, les cerró el paso al mar Amarillo. El parque lleva el nombre del cuartel naval que había cerca. Pase las estatuas de soldados y voluntarios y, junto al puente de Jindo, busque remolinos cuando la marea corra con fuerza.
  pt:
    name: Parque da Batalha de Myeongnyang em Usuyeong
    description: O canal apertado lá embaixo é Myeongnyang, o estreito que ruge, assim chamado pelo barulho das marés. No outono de 1597, com a marinha de Joseon quase destruída, o almirante Yi Sun-sin enfrentou aqui mais de 130 navios japoneses com apenas treze. Usando o gargalo e a virada da corrente, barrou o avanço deles para o mar Amarelo. O parque leva o nome do quartel naval que ficava por perto. Passe pelas estátuas de soldados e voluntários e, junto à ponte de Jindo, procure redemoinhos quando a maré correr forte.
  vi:
    name: Công viên chiến thắng Myeongnyang Usuyeong
    description: Luồng nước hẹp bên dưới là Myeongnyang, eo biển gầm, được gọi theo tiếng thủy triều. Mùa thu năm 1597, khi thủy quân Joseon gần như bị xóa sổ, đô đốc Yi Sun-sin chỉ với mười ba chiến thuyền đã nghênh chiến hơn 130 thuyền Nhật tại đây. Nhờ eo hẹp và dòng triều đổi hướng, ông chặn được đường tiến của địch vào Hoàng Hải. Công viên mang tên bản doanh thủy quân xưa ở gần đó. Hãy đi qua tượng binh sĩ và nghĩa quân, rồi đứng bên cầu Jindo xem xoáy nước lúc triều chảy xiết.
  th:
    name: อุทยานยุทธนาวีมยองนยัง อูซูยอง
    description: ช่องแคบเบื้องล่างคือมยองนยัง หรือช่องแคบคำราม ซึ่งได้ชื่อจากเสียงกระแสน้ำ ในฤดูใบไม้ร่วง ค.ศ. 1597 หลังกองเรือโชซอนถูกทำลายเกือบหมด แม่ทัพอีซุนชินใช้เรือเพียงสิบสามลำรับมือเรือญี่ปุ่นกว่า 130 ลำที่นี่ ท่านอาศัยร่องน้ำแคบและกระแสน้ำที่เปลี่ยนทิศสกัดไม่ให้ข้าศึกเข้าสู่ทะเลเหลือง อุทยานใช้ชื่อตามฐานทัพเรือที่เคยตั้งอยู่ใกล้กัน เดินผ่านรูปปั้นทหารและกองอาสา แล้วไปยืนข้างสะพานชินโดเพื่อดูน้ำวนยามกระแสน้ำเชี่ยว
  id:
    name: Taman Pertempuran Myeongnyang Usuyeong
    description: Alur sempit di bawah adalah Myeongnyang, selat yang meraung, dinamai menurut bunyi arusnya. Pada musim gugur 1597, setelah angkatan laut Joseon nyaris musnah, Laksamana Yi Sun-sin menghadapi lebih dari 130 kapal Jepang di sini hanya dengan tiga belas kapal. Dengan memanfaatkan celah sempit dan arus yang berbalik, ia menghadang laju mereka ke Laut Kuning. Nama taman ini berasal dari markas angkatan laut di dekatnya. Lewati patung prajurit dan sukarelawan, lalu amati pusaran air di sisi Jembatan Jindo saat arus deras.
