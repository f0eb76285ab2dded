id: tour-2679716
region: gyeongnam
lat: 34.842061
lng: 128.428478
address: 경상남도 통영시 남망공원길 29
importance: 2
category: culture
placeType: theme-park
isTop100: true
texts:
  ko:
    name: 디피랑
    description: 통영의 벽화 마을 동피랑과 서피랑에서는 새 그림을 그리려고 옛 벽화를 지웁니다. 그렇게 사라진 그림들은 어디로 갈까요? 디피랑은 그 그림들이 밤마다 남망산 숲에서 되살아난다는 상상에서 출발했습니다. 피랑은 벼랑을 뜻하는 이 고장 말입니다. 해가 지면 1.3킬로미터의 공원 길에 빛과 영상, 소리로 꾸민 열다섯 장면이 펼쳐집니다. 반짝이는 자개 무늬와 오광대 탈 같은 통영의 전통을 찾아보고, 나무 사이로 항구의 불빛도 내려다보십시오.
  en:
    name: Dpirang Night Park
    description: In Tongyeong's mural villages, Dongpirang and Seopirang, old paintings are erased to make room for new ones. Where do they go? Dpirang imagines that they come back to life each night in the woods of Nammangsan. Pirang is the local word for a cliff. After sunset, a park trail of a little over a kilometre becomes fifteen scenes of light, projection and sound. Watch for local traditions such as shimmering mother-of-pearl and dance masks, and for the real harbour lights between the trees.
  ja:
    name: ディピラン
    description: 統営の壁画村、トンピランとソピランでは、新しい絵を描くために古い壁画を消します。消えた絵はどこへ行くのでしょう。ディピランは、それらが夜ごと南望山の森でよみがえるという空想から生まれました。ピランは崖を意味する土地の言葉です。日が沈むと、1.3キロの園路に光と映像と音による15の場面が現れます。きらめく螺鈿や仮面劇の面など統営の伝統を探しながら、木々の間の港の明かりも眺めてください。
  zh-Hans:
    name: Dpirang夜间光影公园
    description: 在统营的壁画村东崖和西崖，旧壁画会被抹去，好给新作腾出位置。消失的画去了哪里？这座公园想象它们每晚都在南望山的树林里复活。名字里的“pirang”是当地方言，意为悬崖。日落之后，一公里多的园路化作十五个由灯光、影像和声音构成的场景。请留意闪亮的螺钿纹样、假面舞面具等统营的传统元素，也别忘了透过树梢看看港口真实的灯火。
  es:
    name: Parque Nocturno Dpirang
    description: En Dongpirang y Seopirang, los barrios de murales de Tongyeong, las pinturas viejas se borran para dejar sitio a las nuevas. ¿Adónde van? Dpirang imagina que reviven cada noche en el bosque de Nammangsan. Pirang significa acantilado en el habla local. Al ponerse el sol, un sendero de poco más de un kilómetro se transforma en quince escenas de luz, proyecciones y sonido. Esté atento a tradiciones locales, como el nácar y las máscaras de danza, y a las luces reales del puerto entre los árboles.
  pt:
    name: Parque Noturno Dpirang
    description: Em Dongpirang e Seopirang, os bairros de murais de Tongyeong, as pinturas antigas são apagadas para dar lugar às novas. Para onde elas vão? O Dpirang imagina que revivem toda noite no bosque de Nammangsan. Pirang quer dizer penhasco na fala local. Depois do pôr do sol, uma trilha de pouco mais de um quilômetro vira quinze cenas de luz, projeção e som. Fique atento a tradições locais, como a madrepérola e as máscaras de dança, e às luzes reais do porto entre as árvores.
  vi:
    name: Công viên đêm Dpirang
    description: Ở hai làng bích họa Dongpirang và Seopirang của Tongyeong, tranh cũ bị xóa để nhường chỗ cho tranh mới. Chúng đi đâu? Dpirang tưởng tượng rằng mỗi đêm chúng sống lại trong rừng Nammangsan. Pirang là tiếng địa phương chỉ vách đá. Sau hoàng hôn, con đường công viên dài hơn một cây số biến thành mười lăm khung cảnh của ánh sáng, hình chiếu và âm thanh. Hãy để ý những nét truyền thống như xà cừ lấp lánh, mặt nạ múa, và cả ánh đèn thật của bến cảng qua kẽ lá.
  th:
    name: สวนแสงสีดีพีรัง
    description: ที่ทงพีรังและซอพีรัง หมู่บ้านภาพวาดฝาผนังของทงยอง ภาพเก่าจะถูกลบเพื่อวาดภาพใหม่ แล้วภาพเหล่านั้นหายไปไหน ดีพีรังจินตนาการว่าพวกมันฟื้นคืนชีวิตทุกคืนในป่าเขานัมมังซาน คำว่าพีรังเป็นภาษาถิ่นแปลว่าหน้าผา หลังตะวันตกดิน ทางเดินยาวกว่าหนึ่งกิโลเมตรจะกลายเป็นฉากแสง ภาพ และเสียงสิบห้าฉาก ลองมองหาศิลปะท้องถิ่นอย่างลายมุกแวววาวและหน้ากากระบำ รวมถึงแสงไฟจริงของท่าเรือระหว่างแมกไม้
  id:
    name: Taman Malam Dpirang
    description: Di Dongpirang dan Seopirang, kampung mural Tongyeong, lukisan lama dihapus untuk memberi tempat bagi yang baru. Ke mana perginya? Dpirang membayangkan lukisan itu hidup kembali setiap malam di hutan Nammangsan. Pirang adalah kata setempat untuk tebing. Setelah matahari terbenam, jalur taman sepanjang satu kilometer lebih berubah menjadi lima belas adegan cahaya, proyeksi, dan suara. Perhatikan tradisi lokal seperti kilau kulit mutiara dan topeng tari, juga lampu pelabuhan yang sesungguhnya di sela pepohonan.
