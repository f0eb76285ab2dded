id: tour-126148
region: busan
lat: 35.28383
lng: 129.070247
address: 부산광역시 금정구 범어사로 250
importance: 3
category: history
placeType: temple
era: unified-silla
texts:
  ko:
    name: 범어사
    description: 금정산 꼭대기의 금빛 샘에 하늘에서 내려온 물고기가 놀았다는 전설이 산과 절의 이름이 되었습니다. 678년 의상 스님이 세웠고, 임진왜란으로 불탄 뒤 1613년에 다시 지었습니다. 지금도 선 수행의 중심 도량으로, 대도시 안이라는 사실을 잊을 만큼 고요합니다. 첫 문인 조계문을 눈여겨보십시오. 한 줄로 선 돌기둥 넷이 짧은 나무 기둥과 무거운 지붕을 받치고 있습니다. 늦봄에는 절 옆 골짜기의 야생 등나무 숲이 보랏빛으로 물듭니다.
  en:
    name: Beomeosa Temple
    description: Legend tells of a fish that came down from heaven to swim in a golden well atop Mount Geumjeong, and Beomeosa means Temple of the Heavenly Fish. The monk Uisang founded it in 678. Burned in the Japanese invasions, it was rebuilt in 1613 and remains a centre of Seon meditation, surprisingly quiet for a big city. Pause at the first gate, Jogyemun, where four stone pillars in a single row balance a massive roof. In late spring, wild wisteria turns the neighbouring valley purple.
  ja:
    name: 梵魚寺
    description: 金井山の頂の金色の泉で、天から降りた魚が泳いだという伝説が、山と寺の名になりました。678年に僧の義湘が開き、文禄・慶長の役で焼けた後、1613年に再建されました。今も禅の修行の中心道場で、大都市の中とは思えない静けさです。最初の門である曹渓門にご注目ください。一列に並ぶ四本の石柱が、重い屋根を支えています。晩春には、寺の脇の谷が野生の藤で紫に染まります。
  zh-Hans:
    name: 梵鱼寺
    description: 传说有一条鱼从梵天而降，在金井山顶的金色泉水中嬉游，山名和寺名都由此而来。寺院由义湘大师于678年创建，壬辰倭乱时焚毁，1613年重建。这里至今仍是重要的禅修道场，清静得让人忘记身在大都市。请在第一道山门曹溪门前稍作停留：四根石柱排成一列，稳稳托起厚重的屋顶。暮春时节，寺旁山谷里的野生紫藤会开成一片紫色。
  es:
    name: Templo Beomeosa
    description: La leyenda habla de un pez que bajó del cielo a nadar en un pozo dorado del monte Geumjeong, y Beomeosa significa Templo del Pez Celestial. Lo fundó el monje Uisang en 678. Incendiado en las invasiones japonesas, se reconstruyó en 1613 y sigue siendo un centro de meditación seon, de una calma insólita en una gran ciudad. Deténgase en la primera puerta, Jogyemun, donde cuatro pilares de piedra en fila sostienen un enorme tejado. A finales de primavera, las glicinas silvestres tiñen de morado el valle vecino.
  pt:
    name: Templo Beomeosa
    description: A lenda fala de um peixe que desceu do céu para nadar num poço dourado no monte Geumjeong, e Beomeosa significa Templo do Peixe Celeste. O monge Uisang o fundou em 678. Incendiado nas invasões japonesas, foi reconstruído em 1613 e segue sendo um centro de meditação seon, de uma calma rara numa metrópole. Pare no primeiro portão, Jogyemun, onde quatro pilares de pedra enfileirados equilibram um telhado enorme. No fim da primavera, glicínias silvestres tingem de roxo o vale vizinho.
  vi:
    name: Chùa Beomeosa
    description: Truyền thuyết kể có con cá từ trời xuống bơi trong giếng vàng trên đỉnh núi Geumjeong, và Beomeosa nghĩa là chùa Cá Trời. Sư Uisang lập chùa năm 678. Bị đốt khi Nhật Bản xâm lược, chùa được dựng lại năm 1613 và đến nay vẫn là trung tâm tu thiền, tĩnh lặng đến bất ngờ giữa đô thị lớn. Hãy dừng ở cổng đầu tiên, Jogyemun, nơi bốn trụ đá xếp một hàng đỡ cả bộ mái đồ sộ. Cuối xuân, tử đằng dại nhuộm tím thung lũng bên chùa.
  th:
    name: วัดพอมอซา
    description: ตำนานเล่าถึงปลาที่ลงจากสวรรค์มาว่ายในบ่อน้ำสีทองบนยอดเขาคึมจอง ชื่อพอมอซาจึงแปลว่าวัดปลาสวรรค์ พระอึยซังสร้างวัดใน ค.ศ. 678 วัดถูกเผาคราวญี่ปุ่นรุกรานและสร้างใหม่ใน ค.ศ. 1613 ทุกวันนี้ยังเป็นศูนย์ปฏิบัติสมาธิแบบเซน เงียบสงบจนลืมว่าอยู่ในเมืองใหญ่ ลองหยุดดูประตูแรกชื่อโชกเยมุน ซึ่งเสาหินสี่ต้นเรียงแถวเดียวรับหลังคามหึมา ปลายฤดูใบไม้ผลิ วิสทีเรียป่าจะย้อมหุบเขาข้างวัดเป็นสีม่วง
  id:
    name: Kuil Beomeosa
    description: Legenda berkisah tentang ikan yang turun dari kayangan untuk berenang di sumur emas di puncak Gunung Geumjeong, dan Beomeosa berarti Kuil Ikan Kayangan. Biksu Uisang mendirikannya pada 678. Setelah terbakar dalam invasi Jepang, kuil ini dibangun ulang pada 1613 dan tetap menjadi pusat meditasi Seon yang hening di tengah kota besar. Berhentilah di gerbang pertama, Jogyemun, tempat empat pilar batu sebaris menopang atap besar. Pada akhir musim semi, wisteria liar mengungukan lembah di sebelahnya.
