id: tour-2603509
region: gyeongbuk
lat: 35.8293
lng: 129.2181
address: 경상북도 경주시 교동 274
importance: 3
category: history
placeType: landmark
designation: historic-site
era: unified-silla
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 월정교
    description: 삼국사기는 760년 경덕왕 때 궁궐 남쪽 냇물에 월정교를 놓았다고 적고 있습니다. 왕궁 월성과 남산 쪽을 잇던 이 다리는 조선 시대에 사라지고 물속에 돌 교각의 밑부분만 남았습니다. 지금의 다리는 발굴 성과를 바탕으로 2018년에 완성한 것으로, 지붕과 양 끝 문루의 모습에는 추정이 섞여 있습니다. 붉은 기둥이 늘어선 회랑을 건너며 배 모양의 교각을 내려다보십시오. 해가 진 뒤에는 가까운 징검다리에서 물에 비친 다리가 가장 잘 보입니다.
  en:
    name: Woljeonggyo Bridge
    description: Korea's oldest surviving chronicle records that Woljeonggyo was built south of the palace in 760, under King Gyeongdeok. It linked the royal citadel with the Namsan side of the stream, but vanished during the Joseon period, leaving only stone footings. This reconstruction, completed in 2018, follows the excavations, although the roof and gate towers involve some educated guesswork. Cross between the rows of red columns and notice the boat-shaped piers below. After dark, the nearby stepping stones give the best view of its reflection.
  ja:
    name: 月精橋
    description: '『三国史記』には、景徳王の時代の760年、宮殿の南の川に月精橋を架けたと記されています。王宮の月城と南山側を結んでいましたが、朝鮮時代に失われ、石の橋脚の基礎だけが残りました。今の橋は発掘の成果をもとに2018年に完成したもので、屋根や両端の門楼には推定も含まれます。朱色の柱が並ぶ回廊を渡りながら、舟形の橋脚をのぞいてみてください。日没後は、近くの飛び石から水に映る姿がいちばんよく見えます。'
  zh-Hans:
    name: 月精桥
    description: '《三国史记》记载，760年景德王在位时，在王宫南面的河上架起了月精桥。它连接着月城与南山一侧，到朝鲜王朝时期已经毁圮，只剩下石砌的桥基。眼前这座桥依据发掘成果重建，于2018年竣工，屋顶和两端门楼的样式含有推测的成分。穿过朱柱成列的长廊时，可以低头看看船形的桥墩。天黑以后，站在附近的踏脚石上，最能看清桥在水中的倒影。'
  es:
    name: Puente Woljeonggyo
    description: La crónica coreana más antigua que se conserva cuenta que Woljeonggyo se construyó al sur del palacio en 760, bajo el rey Gyeongdeok. Unía la ciudadela real con la orilla del Namsan, pero desapareció en la época Joseon y solo quedaron los cimientos. Esta reconstrucción, acabada en 2018, sigue las excavaciones, aunque el tejado y las torres tienen algo de conjetura. Cruce entre las columnas rojas y observe los pilares con forma de barca. De noche, las piedras del vado cercano ofrecen la mejor vista de su reflejo.
  pt:
    name: Ponte Woljeonggyo
    description: A mais antiga crônica coreana preservada registra que a Woljeonggyo foi erguida ao sul do palácio em 760, sob o rei Gyeongdeok. Ela ligava a cidadela real à margem do Namsan, mas sumiu no período Joseon, deixando apenas os alicerces. Esta reconstrução, concluída em 2018, segue as escavações, embora o telhado e as torres tenham algo de conjectura. Atravesse entre as colunas vermelhas e note os pilares em forma de barco. À noite, as pedras da travessia vizinha dão a melhor vista do reflexo.
  vi:
    name: Cầu Woljeonggyo
    description: Bộ sử cổ nhất còn lại của Hàn Quốc chép rằng cầu Woljeonggyo được bắc ở phía nam hoàng cung năm 760, đời vua Gyeongdeok. Cầu nối vương thành với bờ phía núi Namsan, nhưng biến mất vào thời Joseon, chỉ còn móng đá. Bản phục dựng hoàn thành năm 2018 dựa trên kết quả khai quật, dù phần mái và hai lầu cổng có phần suy đoán. Hãy đi giữa hai hàng cột đỏ và để ý các trụ hình thuyền bên dưới. Khi trời tối, lối đá qua suối gần đó là nơi ngắm bóng cầu đẹp nhất.
  th:
    name: สะพานวอลจองกโย
    description: พงศาวดารเก่าแก่ที่สุดที่ยังเหลืออยู่ของเกาหลีบันทึกว่า สะพานวอลจองกโยสร้างขึ้นทางใต้ของวังใน ค.ศ. 760 สมัยพระเจ้าคยองด็อก เชื่อมเขตวังกับฝั่งเขานัมซาน แต่สูญไปในสมัยโชซอน เหลือเพียงฐานหิน สะพานปัจจุบันสร้างตามผลการขุดค้นและเสร็จใน ค.ศ. 2018 โดยหลังคาและหอประตูมีส่วนที่สันนิษฐานขึ้น ขณะเดินผ่านแนวเสาแดง ลองสังเกตตอม่อรูปเรือด้านล่าง ยามค่ำ ทางหินข้ามลำธารใกล้ ๆ คือจุดชมเงาสะพานที่ดีที่สุด
  id:
    name: Jembatan Woljeonggyo
    description: Kronik tertua Korea yang masih ada mencatat bahwa Woljeonggyo dibangun di selatan istana pada 760, pada masa Raja Gyeongdeok. Jembatan ini menghubungkan benteng kerajaan dengan sisi Namsan, tetapi lenyap pada zaman Joseon dan hanya menyisakan fondasi batu. Rekonstruksi yang rampung pada 2018 ini mengikuti hasil penggalian, meski atap dan menara gerbangnya sebagian berupa perkiraan. Menyeberanglah di antara tiang merah dan perhatikan pilar berbentuk perahu. Pada malam hari, pantulannya paling jelas dari batu pijakan di dekatnya.
