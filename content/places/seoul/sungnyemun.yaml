id: tour-128162
region: seoul
lat: 37.559986
lng: 126.975299
address: 서울특별시 중구 세종대로 40
importance: 3
category: history
placeType: fortress
designation: national-treasure
era: joseon
closedWeekdays: [monday]
texts:
  ko:
    name: 숭례문
    description: 남대문으로 더 잘 알려진 이 문은 1398년에 완성된 한양 도성의 정문입니다. 이름에는 예를 높인다는 뜻이 담겼고, 현판은 다른 성문과 달리 세로로 걸려 있습니다. 여러 전쟁을 견뎌 냈지만 2008년 2월 방화로 문루 위층이 무너져 온 나라가 충격에 빠졌습니다. 장인들이 5년에 걸쳐 복구해 2013년 다시 문을 열었습니다. 석축에서 거뭇한 옛 돌과 밝은 새 돌을 견주어 보고, 홍예 아래를 지날 때는 천장에 그려진 두 마리 용을 올려다보십시오.
  en:
    name: Sungnyemun Gate
    description: Better known as Namdaemun, the Great South Gate, this was the main entrance to walled Seoul, completed in 1398. Its name means honouring propriety, and unlike those of the other gates, its signboard hangs vertically. It survived several wars, only for an arson attack to destroy the upper storey in February 2008, shocking the country. Craftsmen worked for five years before it reopened in 2013. Compare the dark old stones with the pale new ones, and look up inside the arch at two painted dragons.
  ja:
    name: 崇礼門
    description: 南大門の名で親しまれるこの門は、1398年に完成した漢陽都城の正門です。名前には礼を尊ぶという意味があり、扁額は他の城門と違って縦に掛かっています。幾度もの戦争に耐えましたが、2008年2月の放火で楼閣の上層が焼け落ち、国中に衝撃が走りました。職人たちが5年をかけて復旧し、2013年に再び公開されました。黒ずんだ古い石と明るい新しい石を見比べ、アーチをくぐるときは天井に描かれた二頭の龍を見上げてください。
  zh-Hans:
    name: 崇礼门
    description: 这座俗称南大门的城门建成于1398年，是汉阳都城的正门。门名意为崇尚礼仪，匾额与其他城门不同，是竖着悬挂的。它挺过了多次战争，却在2008年2月遭人纵火，门楼上层被烧毁，举国震惊。工匠们历时五年修复，城门于2013年重新开放。请比较一下颜色发暗的旧石与浅色的新石，穿过门洞时，再抬头看看顶上绘着的两条龙。
  es:
    name: Puerta Sungnyemun
    description: Más conocida como Namdaemun, la Gran Puerta del Sur, fue la entrada principal del Seúl amurallado y se terminó en 1398. Su nombre significa honrar el decoro y, a diferencia de las otras puertas, su letrero cuelga en vertical. Sobrevivió a varias guerras, pero en febrero de 2008 un incendio provocado destruyó el piso superior y conmocionó al país. Los artesanos trabajaron cinco años hasta reabrirla en 2013. Compare las piedras antiguas, oscuras, con las nuevas, claras, y bajo el arco alce la vista hacia dos dragones pintados.
  pt:
    name: Portão Sungnyemun
    description: Mais conhecido como Namdaemun, o Grande Portão do Sul, era a entrada principal da Seul murada e ficou pronto em 1398. Seu nome significa honrar o decoro e, ao contrário dos outros portões, sua placa fica na vertical. Sobreviveu a várias guerras, mas em fevereiro de 2008 um incêndio criminoso destruiu o andar superior e chocou o país. Artesãos trabalharam cinco anos até a reabertura, em 2013. Compare as pedras antigas, escuras, com as novas, claras, e sob o arco olhe para os dois dragões pintados no teto.
  vi:
    name: Cổng Sungnyemun
    description: Quen thuộc hơn với tên Namdaemun, tức Nam Đại Môn, đây là cổng chính của kinh thành Seoul, hoàn thành năm 1398. Tên cổng nghĩa là đề cao lễ nghĩa, và khác các cổng kia, tấm biển được treo dọc. Trụ vững qua nhiều cuộc chiến, cổng lại bị phóng hỏa mất tầng trên vào tháng 2 năm 2008, khiến cả nước bàng hoàng. Các nghệ nhân làm việc năm năm để cổng mở lại vào năm 2013. Hãy so những phiến đá cũ sẫm màu với đá mới sáng hơn, rồi ngước nhìn đôi rồng vẽ trên trần vòm.
  th:
    name: ประตูซุงนเยมุน
    description: ประตูที่รู้จักกันในชื่อนัมแดมุนหรือประตูใหญ่ทิศใต้นี้สร้างเสร็จใน ค.ศ. 1398 เป็นทางเข้าหลักของกำแพงเมืองโซล ชื่อมีความหมายว่าเชิดชูจารีต และป้ายชื่อแขวนแนวตั้งต่างจากประตูอื่น ประตูรอดสงครามมาหลายครั้ง แต่ถูกลอบวางเพลิงจนชั้นบนพังลงในเดือนกุมภาพันธ์ ค.ศ. 2008 สะเทือนใจคนทั้งประเทศ ช่างฝีมือใช้เวลาห้าปีจึงเปิดได้อีกครั้งใน ค.ศ. 2013 ลองเทียบหินเก่าสีคล้ำกับหินใหม่สีอ่อน แล้วเงยดูภาพมังกรสองตัวบนเพดานซุ้มประตู
  id:
    name: Gerbang Sungnyemun
    description: Lebih dikenal sebagai Namdaemun, Gerbang Besar Selatan, inilah pintu utama kota bertembok Seoul yang rampung pada 1398. Namanya berarti menjunjung tata krama, dan berbeda dari gerbang lain, papan namanya tergantung tegak. Gerbang ini selamat dari beberapa perang, tetapi pada Februari 2008 tingkat atasnya musnah karena sengaja dibakar, mengguncang seluruh negeri. Para perajin bekerja lima tahun hingga gerbang dibuka lagi pada 2013. Bandingkan batu lama yang gelap dengan batu baru yang pucat, lalu lihat lukisan dua naga di langit-langit lengkungnya.
