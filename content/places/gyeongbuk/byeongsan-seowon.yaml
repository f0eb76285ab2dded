id: tour-126227
region: gyeongbuk
lat: 36.540257
lng: 128.552813
address: 경상북도 안동시 풍천면 병산길 386
importance: 2
category: history
placeType: confucian-school
designation: historic-site
era: joseon
worldHeritageId: 1498
texts:
  ko:
    name: 병산서원
    description: 건축가들이 한국에서 가장 아름다운 서원으로 자주 꼽는 곳입니다. 뒷날 임진왜란 때 국정을 이끈 류성룡이 1572년 집안의 서당을 이 강가로 옮겼고, 그가 죽은 뒤 제자들이 사당을 세웠습니다. 1868년에 시작된 서원 철폐에서 살아남은 47곳 가운데 하나입니다. 강당 앞에서 뒤돌아 만대루를 보십시오. 벽 없는 누각의 기둥 사이 일곱 칸에 낙동강과 절벽이 일곱 폭 병풍처럼 담깁니다. 한여름에는 배롱나무가 뜰을 붉게 물들입니다.
  en:
    name: Byeongsan Seowon Confucian Academy
    description: Architects often call this Korea's most beautiful academy. Ryu Seong-ryong, who later led the government through the Japanese invasions, moved his clan's school to this riverbank in 1572, and his students added a shrine after his death. It was one of only forty-seven academies spared in the closures that began in 1868. From the lecture hall, turn to face Mandaeru, a long pavilion without walls. Its seven bays frame the Nakdong River and cliffs like a folding screen. Crape myrtles turn the grounds crimson in midsummer.
  ja:
    name: 屏山書院
    description: 建築家がしばしば韓国で最も美しい書院に挙げる場所です。後に文禄・慶長の役で国政を担う柳成龍が、1572年に一族の学び舎をこの川辺へ移し、没後に弟子たちが祠堂を建てました。1868年に始まる書院の撤廃を免れた47か所の一つです。講堂の前で振り返り、晩対楼をご覧ください。壁のない楼閣の七つの柱間に、洛東江と断崖が七枚の屏風絵のように収まります。真夏にはサルスベリが庭を紅に染めます。
  zh-Hans:
    name: 屏山书院
    description: 建筑师常把这里评为韩国最美的书院。后来在壬辰倭乱中主持国政的柳成龙，于1572年把家族的书堂迁到这处江岸，他去世后，弟子们又建起祠堂。在1868年开始的裁撤书院风潮中，只有四十七所得以保留，这里便是其一。请在讲堂前转身望向晚对楼：这座没有墙的长楼面阔七间，把洛东江和峭壁框成了七扇屏风。盛夏时节，紫薇花会把庭院染得一片嫣红。
  es:
    name: Academia confuciana Byeongsan Seowon
    description: 'Muchos arquitectos la consideran la academia más bella de Corea. Ryu Seong-ryong, que luego dirigiría el gobierno durante las invasiones japonesas, trasladó aquí la escuela de su clan en 1572, y sus alumnos añadieron un santuario tras su muerte. Fue una de las cuarenta y siete que se salvaron de los cierres iniciados en 1868. Desde el aula, vuélvase hacia Mandaeru, un largo pabellón sin paredes: sus siete vanos enmarcan el río Nakdong y los riscos como un biombo. En verano, los árboles de Júpiter lo tiñen todo de carmesí.'
  pt:
    name: Academia Confuciana Byeongsan Seowon
    description: 'Muitos arquitetos a consideram a academia mais bela da Coreia. Ryu Seong-ryong, que depois chefiaria o governo nas invasões japonesas, trouxe a escola de seu clã para esta margem em 1572, e os alunos acrescentaram um santuário após sua morte. Foi uma das quarenta e sete poupadas nos fechamentos iniciados em 1868. Do salão de aulas, vire-se para o Mandaeru, um longo pavilhão sem paredes: seus sete vãos emolduram o rio Nakdong e os penhascos como um biombo. No verão, os resedás tingem o pátio de carmim.'
  vi:
    name: Học viện Nho giáo Byeongsan Seowon
    description: 'Giới kiến trúc thường gọi đây là trường Nho học đẹp nhất Hàn Quốc. Ryu Seong-ryong, người sau này điều hành triều chính thời Nhật xâm lược, dời trường của dòng họ ra bờ sông này năm 1572, và học trò dựng đền thờ sau khi ông mất. Đây là một trong bốn mươi bảy trường được giữ lại qua đợt bãi bỏ từ năm 1868. Từ giảng đường, hãy quay nhìn lầu Mandaeru không vách: bảy gian đóng khung sông Nakdong và vách núi như bức bình phong. Giữa hè, hoa tử vi nhuộm đỏ khuôn viên.'
  th:
    name: สำนักขงจื๊อพยองซานซอวอน
    description: สถาปนิกมักยกให้ที่นี่เป็นสำนักขงจื๊อที่งามที่สุดของเกาหลี รยูซองรยอง ซึ่งต่อมานำราชสำนักฝ่าศึกญี่ปุ่น ย้ายโรงเรียนของตระกูลมาริมน้ำนี้ใน ค.ศ. 1572 และศิษย์สร้างศาลให้หลังเขาถึงแก่กรรม ที่นี่เป็นหนึ่งในสี่สิบเจ็ดแห่งที่รอดจากการสั่งปิดซึ่งเริ่มใน ค.ศ. 1868 จากหอบรรยาย ลองหันไปดูศาลามันแดรูที่ไร้ผนัง ช่วงเสาทั้งเจ็ดล้อมภาพแม่น้ำนักดงและหน้าผาไว้ดุจฉากพับ กลางฤดูร้อนดอกยี่เข่งบานแดงทั่วลาน
  id:
    name: Akademi Konfusianisme Byeongsan Seowon
    description: Para arsitek kerap menyebutnya akademi terindah di Korea. Ryu Seong-ryong, yang kelak memimpin pemerintahan semasa invasi Jepang, memindahkan sekolah marganya ke tepi sungai ini pada 1572, dan murid-muridnya menambahkan tempat pemujaan setelah ia wafat. Inilah satu dari empat puluh tujuh akademi yang luput dari penutupan sejak 1868. Dari aula kuliah, berbaliklah menghadap Mandaeru, paviliun panjang tanpa dinding. Tujuh ruang antartiangnya membingkai Sungai Nakdong dan tebing seperti lukisan lipat. Pada musim panas, bunga bungur memerahkan halaman.
