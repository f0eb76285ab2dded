id: tour-531391
region: gangwon
lat: 37.748158
lng: 128.894988
address: 강원특별자치도 강릉시 단오장길 1
importance: 3
startDate: '2026-06-15'
endDate: '2026-06-22'
texts:
  ko:
    name: 강릉단오제
    description: 음력 오월 단오 무렵, 강릉 사람들은 대관령의 수호신을 시내로 모셔 와 풍년과 평안을 빕니다. 남대천 가에서 유교식 제례와 무당의 굿, 대사 없는 관노가면극이 펼쳐지고 거대한 난장이 섭니다. 천 년을 이어 왔다는 이 축제는 유네스코 인류무형문화유산입니다. 그네와 씨름을 구경하고 창포물에 머리도 감아 보시기 바랍니다.
  en:
    name: Gangneung Danoje Festival
    description: For the early summer holiday of Dano, Gangneung escorts its guardian deity down from Daegwallyeong Pass to pray for peace and plenty. Confucian rites, shaman ceremonies, a wordless mask play and a vast market line Namdaecheon Stream. Said to be a thousand years old, the festival is UNESCO intangible heritage. Watch the swinging and wrestling, and rinse your hair in sweet flag water.
  ja:
    name: 江陵端午祭
    description: 旧暦の端午のころ、江陵の人々は大関嶺の守り神を町に迎え、豊作と平安を祈ります。南大川のほとりで儒教式の祭礼や巫女の儀式、せりふのない仮面劇が行われ、巨大な市が立ちます。千年続くといわれる、ユネスコ無形文化遺産です。ぶらんこや韓国相撲を見物し、菖蒲の湯で髪も洗ってみてください。
  zh-Hans:
    name: 江陵端午祭
    description: 每逢端午前后，江陵人把大关岭的守护神迎进城里，祈求丰收平安。南大川畔举行儒教祭礼和巫俗仪式，上演没有台词的官奴假面剧，还摆开庞大的集市。这个相传已有千年的节日是联合国教科文组织非物质文化遗产。看过荡秋千和摔跤，不妨用菖蒲水洗洗头发。
  es:
    name: Festival Danoje de Gangneung
    description: Por la fiesta de Dano, al inicio del verano, Gangneung baja a su deidad guardiana del paso Daegwallyeong para pedir paz y abundancia. Ritos confucianos y chamánicos, teatro mudo de máscaras y un enorme mercado bordean el Namdaecheon. Con mil años según la tradición, es patrimonio inmaterial de la Unesco. Vea los columpios y la lucha, y lávese el pelo con agua de ácoro.
  pt:
    name: Festival Danoje de Gangneung
    description: Na festa de Dano, no início do verão, Gangneung traz sua divindade guardiã do passo Daegwallyeong para pedir paz e fartura. Ritos confucianos e xamânicos, teatro mudo de máscaras e uma feira enorme margeiam o Namdaecheon. Com mil anos, segundo a tradição, é patrimônio imaterial da Unesco. Veja os balanços e a luta e lave o cabelo com água de cálamo.
  vi:
    name: Lễ hội Đoan Ngọ Danoje Gangneung
    description: Dịp Tết Đoan Ngọ, người Gangneung rước thần hộ mệnh từ đèo Daegwallyeong về phố để cầu bình an, no đủ. Bên suối Namdaecheon có tế lễ Nho giáo, nghi thức thầy đồng, kịch mặt nạ không lời và khu chợ rất lớn. Tương truyền đã nghìn năm tuổi, lễ hội là di sản phi vật thể UNESCO. Hãy xem đánh đu, đấu vật và gội đầu bằng nước xương bồ.
  th:
    name: เทศกาลคังนึงทาโนเจ
    description: ช่วงวันทาโนต้นฤดูร้อน ชาวคังนึงอัญเชิญเทพผู้พิทักษ์ลงจากช่องเขาแทกวัลลยองเพื่อขอความสงบสุขและอุดมสมบูรณ์ ริมลำน้ำนัมแดชอนมีพิธีขงจื๊อ พิธีคนทรง ละครหน้ากากไร้บทพูด และตลาดขนาดใหญ่ งานที่เล่ากันว่าอายุพันปีนี้เป็นมรดกภูมิปัญญาของยูเนสโก ชมการโล้ชิงช้าและมวยปล้ำแล้วลองสระผมด้วยน้ำว่านน้ำ
  id:
    name: Festival Danoje Gangneung
    description: Pada hari raya Dano di awal musim panas, Gangneung mengarak dewa pelindungnya dari Celah Daegwallyeong untuk memohon damai dan kemakmuran. Ritual Konfusianisme, upacara dukun, drama topeng bisu, dan pasar besar memenuhi tepi Kali Namdaecheon. Konon berusia seribu tahun, festival ini adalah warisan takbenda UNESCO. Tonton ayunan dan gulat, lalu keramaslah dengan air jeringau.
