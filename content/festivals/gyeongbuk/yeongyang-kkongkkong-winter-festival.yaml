id: tour-3075387
region: gyeongbuk
lat: 36.651576
lng: 129.118785
address: 경상북도 영양군 영양읍 현리
importance: 2
startDate: '2027-01-08'
endDate: '2027-01-24'
texts:
  ko:
    name: 영양꽁꽁겨울축제
    description: 경북 산골 영양의 반변천이 이름 그대로 꽁꽁 얼면 강 전체가 놀이터로 바뀝니다. 얼음 위에서는 스케이트와 얼음썰매, 얼음열차를 타고, 그 옆 눈밭에서는 눈썰매가 내려옵니다. 느긋하게 즐기려면 얼음 구멍 앞에 앉아 송어를 기다려도 좋습니다. 직접 구운 군밤으로 하루를 마무리해 보시기 바랍니다.
  en:
    name: Yeongyang Kkongkkong Winter Festival
    description: Kkongkkong means frozen solid, and that is how Banbyeoncheon Stream becomes a playground in the remote hills of Yeongyang. Skaters, ice sleds and a little ice train share the surface, with snow slides close by. For a slower pace, sit beside a hole and wait for a trout. Finish the day with chestnuts you roast yourself.
  ja:
    name: 英陽コンコン冬祭り
    description: コンコンとは、かちかちに凍った様子を表す言葉です。山里の英陽では、半辺川が凍ると川がそのまま遊び場になり、スケートや氷ぞり、氷上列車、隣の雪ぞりでにぎわいます。のんびり過ごすなら、氷の穴の前でマスを待つのもよいでしょう。締めくくりには、自分で焼いた栗をどうぞ。
  zh-Hans:
    name: 英阳冰冻冬季节
    description: 山乡英阳的半边川冻得结结实实时，整段河面就成了游乐场。冰上可以溜冰、坐冰橇和冰上小火车，旁边还有雪橇滑道。想悠闲一些，就坐在冰洞前等鳟鱼上钩。最后亲手烤一把栗子，为这一天收尾。
  es:
    name: Festival de Invierno Kkongkkong de Yeongyang
    description: Kkongkkong significa congelado por completo, y así es como el arroyo Banbyeoncheon se vuelve un parque de juegos entre los montes de Yeongyang. Patinadores, trineos y un trenecito comparten el hielo, junto a toboganes de nieve. Si prefiere la calma, siéntese ante un agujero a esperar una trucha. Termine el día con castañas asadas por usted mismo.
  pt:
    name: Festival de Inverno Kkongkkong de Yeongyang
    description: Kkongkkong quer dizer totalmente congelado, e é assim que o riacho Banbyeoncheon vira um parque de diversões entre os montes de Yeongyang. Patinadores, trenós e um trenzinho dividem o gelo, ao lado de escorregadores de neve. Se preferir sossego, sente-se diante de um buraco e espere uma truta. Encerre o dia com castanhas assadas por você.
  vi:
    name: Lễ hội mùa đông Kkongkkong Yeongyang
    description: Kkongkkong nghĩa là đông cứng, và đó là lúc suối Banbyeoncheon hóa thành sân chơi giữa vùng núi Yeongyang. Trên mặt băng có trượt băng, xe trượt và đoàn tàu nhỏ, kế bên là dốc trượt tuyết. Muốn thong thả, bạn cứ ngồi bên lỗ băng đợi cá hồi vân cắn câu. Hãy khép lại một ngày bằng hạt dẻ tự tay nướng.
  th:
    name: เทศกาลฤดูหนาวกงกงแห่งยองยัง
    description: กงกงแปลว่าแข็งตัวสนิท และเมื่อลำน้ำพันบยอนชอนแข็งเช่นนั้นก็กลายเป็นสนามเด็กเล่นกลางขุนเขายองยัง บนน้ำแข็งมีทั้งสเกต เลื่อน และรถไฟขบวนเล็ก ข้างกันเป็นเนินเลื่อนหิมะ ถ้าชอบความสบายก็นั่งรอปลาเทราต์ข้างรูน้ำแข็งได้ ปิดท้ายวันด้วยเกาลัดที่ย่างเอง
  id:
    name: Festival Musim Dingin Kkongkkong Yeongyang
    description: Kkongkkong berarti beku keras, dan begitulah Kali Banbyeoncheon menjadi taman bermain di pegunungan Yeongyang. Peseluncur, kereta luncur, dan kereta mini berbagi permukaan es, di samping perosotan salju. Jika ingin santai, duduklah di depan lubang es menunggu ikan trout. Tutup hari dengan kastanya yang Anda panggang sendiri.
